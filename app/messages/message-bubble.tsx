// One text, with its time and, for one of ours, how far it got.
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useChange } from '@/hooks/use-api';
import { useTheme } from '@/hooks/use-theme';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { dayOf, timeOf } from '@/lib/call-log/call-wording';
import { type Bubble, STATE_LABELS } from '@/lib/messages/conversation';
import { discard, requeue } from '@/lib/messages/outbox';

const MARKS: Partial<Record<Bubble['state'], IconName>> = {
  queued: 'schedule',
  sent: 'check',
  delivered: 'done-all',
  failed: 'error',
};

function Failure({ id, error, local }: Bubble) {
  const retry = useChange('POST /messages/:id/retry');
  return (
    <>
      <Text variant="small" color="danger" style={styles.reason}>
        {error}
      </Text>
      <View style={styles.facts}>
        {local && <Button small variant="plain" tone="neutral" label="Delete" onPress={() => void discard(local)} />}
        <Button
          small
          variant="tinted"
          icon="refresh"
          label="Retry"
          busy={retry.isPending}
          onPress={() => (local ? void requeue(local) : retry.mutate({ params: { id } }))}
        />
      </View>
    </>
  );
}

export function MessageBubble({ bubble, previous }: { bubble: Bubble; previous: Bubble | undefined }) {
  const { direction, body, state, memberId, createdAt } = bubble;
  const theme = useTheme();
  const me = useMe();
  const { nameOf } = useMembers();
  const ours = direction === 'out';
  const gone = state === 'sent' || state === 'delivered';
  const accent = state === 'failed' ? theme.danger : theme.primary;
  const ground = !ours
    ? { backgroundColor: theme.surface, borderColor: theme.border }
    : gone
      ? { backgroundColor: accent.fill, borderColor: accent.fill }
      : { backgroundColor: accent.tint, borderColor: accent.line };
  const ink = state === 'failed' ? 'danger' : state === 'delivered' ? 'success' : 'muted';
  const mark = MARKS[state];
  const day = dayOf(createdAt);
  return (
    <View style={[styles.slot, { alignItems: ours ? 'flex-end' : 'flex-start' }]}>
      {(!previous || dayOf(previous.createdAt) !== day) && (
        <Text variant="caption" style={styles.day}>
          {day}
        </Text>
      )}
      <View style={[styles.bubble, ours ? styles.ours : styles.theirs, ground]}>
        <Text selectable color={gone ? 'onFill' : 'text'}>
          {body}
        </Text>
      </View>
      <View style={styles.facts}>
        <Text variant="small">
          {ours && memberId !== me.id && `${nameOf(memberId)} · `}
          {timeOf(createdAt)}
        </Text>
        {mark && (
          <>
            <Icon name={mark} size={14} color={ink} />
            <Text variant="small" color={ink}>
              {STATE_LABELS[state]}
            </Text>
          </>
        )}
      </View>
      {state === 'failed' && <Failure {...bubble} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    width: '100%',
    maxWidth: COLUMN_WIDTH + 32,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingBottom: 10,
    gap: 3,
  },
  day: { alignSelf: 'center', paddingVertical: 12 },
  bubble: { maxWidth: '78%', borderRadius: 18, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 9 },
  ours: { borderBottomRightRadius: 4 },
  theirs: { borderBottomLeftRadius: 4 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  reason: { maxWidth: '78%', textAlign: 'right', paddingHorizontal: 2 },
});
