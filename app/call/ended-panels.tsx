// After a call: Rate & note if there was talk, and otherwise why there was none.
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { WrapUpForm } from '@/components/call/wrap-up-form';
import { confirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { Text } from '@/components/text';
import { useApi } from '@/hooks/use-api';
import { clockOf } from '@/lib/call-log/call-wording';
import { closeWrapUp, type OpenWrapUp, putWrapUpAway, useWrapUps } from '@/lib/call-log/wrap-up';
import { callColleague, placeCall } from '@/lib/calling/place-call';
import { dismissEnded } from '@/lib/calling/store';
import { ENDINGS, titleOf } from '@/lib/calling/wording';
import { navigate } from '@/lib/navigation/navigate';
import type { LiveCall } from '@/shared/live-call';
import { Panel, Party } from './panel-parts';

const CloseCorner = ({ onPress }: { onPress: () => void }) => (
  <IconButton icon="close" label="Close" tone="neutral" onPress={onPress} style={styles.corner} />
);

export function EndedPanel({ live }: { live: LiveCall }) {
  const { title, advice, retry } = ENDINGS[live.outcome?.how ?? 'hung_up'];
  const { remote, colleague, number } = live;
  const again = () => {
    if (colleague) void callColleague(colleague.id, colleague.name);
    else if (remote) void placeCall({ remote, numberId: number?.id, name: live.contact?.name });
  };
  const explanation = live.outcome?.detail ?? advice;
  return (
    <Panel corners={<CloseCorner onPress={dismissEnded} />}>
      <View role="alert" style={styles.ending}>
        <IconTile name="call-end" tone={advice ? 'warning' : 'neutral'} size={72} />
        <Party title={title} subtitle={titleOf(live)} avatar={0} />
        {explanation && <Text center>{explanation}</Text>}
      </View>
      <View style={styles.buttons}>
        {retry && (remote ?? colleague) && <Button label="Try again" icon="call" tone="success" onPress={again} />}
        <Button label="Done" variant="outline" tone="neutral" onPress={dismissEnded} />
      </View>
    </Panel>
  );
}

export function WrapUpPanel({ callId, title, how }: OpenWrapUp) {
  const call = useApi('GET /calls/:id', { params: { id: callId } }).data;
  const written = useWrapUps(({ drafts }) => Boolean(drafts[callId]?.note.trim()));
  const ending = ENDINGS[how ?? 'hung_up'].title;
  const skip = async () => {
    const question = { title: 'Discard the note?', message: 'It has not been saved.', action: 'Discard', danger: true };
    if (!written || (await confirm(question))) closeWrapUp(callId);
  };
  const unknown = call?.contactId === null && call.remote?.startsWith('+') ? call.remote : null;
  return (
    <Panel corners={<CloseCorner onPress={putWrapUpAway} />}>
      <Text variant="caption" center>
        Rate & note
      </Text>
      <Party
        title={call?.contactName ?? title}
        subtitle={call?.endedAt ? `${ending} · ${clockOf(call.durationSec)}` : ending}
        avatar={0}
      />
      <WrapUpForm centred callId={callId} title={title} saved={call ?? { rating: null, disposition: null }} />
      <View style={styles.afterwards}>
        {unknown && (
          <Button
            small
            variant="plain"
            icon="person-add"
            label="Save contact"
            onPress={() => navigate('ContactNew', { phone: unknown })}
          />
        )}
        <Button small variant="plain" tone="neutral" label="Skip" onPress={() => void skip()} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  corner: { marginLeft: 'auto' },
  ending: { flex: 1, justifyContent: 'center', alignItems: 'center', gap: 16 },
  buttons: { gap: 10 },
  afterwards: { flexDirection: 'row', justifyContent: 'center', gap: 8, marginTop: -12 },
});
