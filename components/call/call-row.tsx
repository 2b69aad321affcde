// One logged call in a list: who, which way, when, how long, and its rating.
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Stars } from '@/components/stars';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { clockOf, dayOf, markOf, partyOf, timeOf } from '@/lib/call-log/call-wording';
import type { Call } from '@/shared/model';

interface CallRowProps {
  call: Call;
  onPress: () => void;
  selected?: boolean;
  /** For a list whose captions already give the day. */
  timeOnly?: boolean;
}

export function CallRow({ call, timeOnly, ...row }: CallRowProps) {
  const me = useMe();
  const { nameOf } = useMembers();
  const party = partyOf(call, me.id, nameOf);
  const mark = markOf(call, me.id);
  const owed = mark.missed && !call.returnedBy;
  const seconds = call.state === 'completed' ? call.durationSec : call.voicemailSec;
  const facts = [
    mark.label,
    seconds !== null && clockOf(seconds),
    call.returnedBy && `Returned by ${call.returnedBy === me.id ? 'you' : nameOf(call.returnedBy)}`,
    call.leg === 'phone' && call.answeredAt && 'Own phone',
  ];
  const day = timeOnly ? 'Today' : dayOf(call.startedAt);
  return (
    <Row
      {...row}
      title={party}
      titleColor={owed ? 'danger' : 'text'}
      badge={call.voicemailUrl && !call.voicemailHeardBy ? <Tag label="New" tone="primary" /> : undefined}
      left={
        <Avatar name={call.remote === null && !call.colleagueId ? null : party} tone={owed ? 'danger' : 'primary'} />
      }
      subtitle={
        <View style={styles.line}>
          <Icon name={mark.icon} size={14} color={mark.tone} />
          <Text variant="detail" numberOfLines={1} style={styles.facts}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {call.recordingUrl && <Icon name="mic" size={13} />}
        </View>
      }
      right={
        <View style={styles.right}>
          <Text variant="small" tabular>
            {day === 'Today' ? timeOf(call.startedAt) : day}
          </Text>
          {call.rating !== null && <Stars value={call.rating} size={12} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  facts: { flexShrink: 1 },
  right: { alignItems: 'flex-end', gap: 4 },
});
