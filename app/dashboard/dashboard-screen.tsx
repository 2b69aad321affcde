// The team now and today, and its calls by day.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Group, Section } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { ROLE_LABELS, STATUS_LOOKS } from '@/constants/labels';
import { useApi } from '@/hooks/use-api';
import { useWide } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-workspace';
import { liveStatus, statusCounts, talkTime } from '@/lib/dashboard/figures';
import { navigate } from '@/lib/navigation/navigate';
import { every } from '@/lib/timers/every';
import { averageRating, type Figures, NO_FIGURES } from '@/shared/figures';
import type { Member } from '@/shared/model';
import { DayChart } from './day-chart';
import { FigureTiles, headlinesOf } from './figure-tiles';

export const DASHBOARD_WIDTH = 1040;

const Columns = ({ figures }: { figures: Figures }) => (
  <View style={styles.columns}>
    {headlinesOf(figures).map(({ label, value }) => (
      <View key={label} style={styles.column}>
        <Text variant="strong" tabular>
          {value}
        </Text>
        <Text size={11} color="muted">
          {label}
        </Text>
      </View>
    ))}
  </View>
);

function MemberToday({ member, figures }: { member: Member; figures: Figures }) {
  const wide = useWide();
  const status = liveStatus(member);
  const { calls, talkSec, missed } = figures;
  const inOneLine = `${calls} ${calls === 1 ? 'call' : 'calls'} · ${talkTime(talkSec)} · ${missed} missed · ★\u00a0${averageRating(figures)}`;
  return (
    <Row
      chevron
      title={member.name}
      badge={<Tag dot {...STATUS_LOOKS[status]} />}
      subtitle={<Text variant={wide ? 'detail' : 'small'}>{wide ? ROLE_LABELS[member.role] : inOneLine}</Text>}
      left={<Avatar size={40} name={member.name} status={status} />}
      right={wide && <Columns figures={figures} />}
      onPress={() => navigate('AgentActivity', { id: member.id })}
    />
  );
}

export function DashboardScreen() {
  const [range, setRange] = useState(7);
  const query = useApi('GET /stats', { query: { days: range } }, { keepPrevious: true });
  const { members } = useMembers();
  const { refetch } = query;
  // No event marks midnight, when today's figures start again.
  useEffect(() => every(60_000, () => void refetch()), [refetch]);
  return (
    <Screen scroll title="Dashboard" maxWidth={DASHBOARD_WIDTH}>
      <Loaded query={query}>
        {({ items, team, today }) => (
          <>
            <Section title="Today">
              <FigureTiles figures={team.at(-1) ?? NO_FIGURES} />
            </Section>
            <Section title="Team now">
              <View style={styles.counts}>
                {statusCounts(members).map(({ status, count }) => (
                  <Tag
                    key={status}
                    tone={count > 0 ? STATUS_LOOKS[status].tone : 'neutral'}
                    label={`${count} ${STATUS_LOOKS[status].label.toLowerCase()}`}
                  />
                ))}
              </View>
              <Group>
                {members.map((member) => (
                  <MemberToday
                    key={member.id}
                    member={member}
                    figures={items.find((day) => day.date === today && day.memberId === member.id) ?? NO_FIGURES}
                  />
                ))}
              </Group>
            </Section>
            <DayChart days={team} range={range} onRange={setRange} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: 4 },
  columns: { flexDirection: 'row', flexBasis: '52%' },
  column: { flex: 1, alignItems: 'flex-end' },
});
