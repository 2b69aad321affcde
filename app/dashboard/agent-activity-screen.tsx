// One member's figures and calls.
import { useState } from 'react';
import { Avatar } from '@/components/avatar';
import { CallRow } from '@/components/call/call-row';
import { Section } from '@/components/card';
import { DayGroups } from '@/components/day-groups';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { ROLE_LABELS, STATUS_LOOKS } from '@/constants/labels';
import { useApi, usePagedApi } from '@/hooks/use-api';
import { useMembers } from '@/hooks/use-workspace';
import { daysOf, liveStatus } from '@/lib/dashboard/figures';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { sumFigures } from '@/shared/figures';
import { DASHBOARD_WIDTH } from './dashboard-screen';
import { DayChart } from './day-chart';
import { FigureTiles } from './figure-tiles';

const NO_CALLS = {
  icon: 'history',
  tone: 'neutral',
  title: 'No calls yet',
  message: 'Their calls appear here as they happen.',
} as const;

export function AgentActivityScreen({ id }: ScreenProps<'AgentActivity'>) {
  const [range, setRange] = useState(7);
  const query = useApi('GET /stats', { query: { days: range, memberId: id } }, { keepPrevious: true });
  const calls = usePagedApi('GET /calls', { query: { memberId: id, limit: 20 } });
  const { members, nameOf } = useMembers();
  const member = members.find((candidate) => candidate.id === id);
  const status = member && liveStatus(member);
  return (
    <Screen
      scroll
      maxWidth={DASHBOARD_WIDTH}
      title={nameOf(id)}
      subtitle={member && status && `${ROLE_LABELS[member.role]} · ${STATUS_LOOKS[status].label}`}
      leading={<Avatar size={36} name={nameOf(id)} status={status} />}
    >
      <Loaded query={query}>
        {(stats) => (
          <>
            <Section title={`Last ${stats.team.length} days`}>
              <FigureTiles figures={sumFigures(stats.items)} />
            </Section>
            <DayChart days={daysOf(stats, id)} range={range} onRange={setRange} />
            <DayGroups {...calls} timeOf={(call) => call.startedAt} empty={NO_CALLS}>
              {(call) => <CallRow timeOnly call={call} onPress={() => navigate('CallDetail', { id: call.id })} />}
            </DayGroups>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
