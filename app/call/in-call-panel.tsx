// In-call: the other party, the timer and the controls. Docked, it also has a field for the note.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/button';
import { KeyGrid } from '@/components/call/key-grid';
import { CallButton } from '@/components/call/round-button';
import { NoteField } from '@/components/call/wrap-up-form';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useWide } from '@/hooks/use-layout';
import { hangUp, sendDigits } from '@/lib/calling/call-actions';
import { type AppCall, setExpanded, takesDigits, useCalling } from '@/lib/calling/store';
import { hasName, lineOf, statusOf, subtitleOf, titleOf, whereIs } from '@/lib/calling/wording';
import { navigate } from '@/lib/navigation/navigate';
import type { LiveCall } from '@/shared/live-call';
import { CallControls } from './call-controls';
import { CallWarnings } from './call-warnings';
import { CallTimer, LinePill, Panel, Party } from './panel-parts';
import { Consultation } from './transfer';

const ROOMY_HEIGHT = 720;

/** A mobile browser cuts the microphone when the screen locks. A hidden tab is refused, and has no need of it. */
function keepScreenOn(): () => void {
  const kept = activateKeepAwakeAsync('call').then(
    () => true,
    () => false,
  );
  return () => void kept.then((on) => (on ? deactivateKeepAwake('call') : undefined));
}

function Corners({ live }: { live: LiveCall }) {
  const wide = useWide();
  const { contact, remote } = live;
  const showContact = () => {
    setExpanded(false);
    if (contact) navigate('ContactDetail', { id: contact.id });
    else navigate('ContactNew', { phone: remote ?? undefined });
  };
  return (
    <>
      {wide ? (
        <View />
      ) : (
        <IconButton icon="expand-more" label="Minimise" tone="neutral" onPress={() => setExpanded(false)} />
      )}
      {remote?.startsWith('+') && (
        <IconButton
          icon={contact ? 'person' : 'person-add'}
          label={contact ? 'Open contact' : 'Save contact'}
          tone="neutral"
          onPress={showContact}
        />
      )}
    </>
  );
}

function Status({ call }: { call: AppCall }) {
  const { live, role } = call;
  const { text, tone } = statusOf(call);
  const timed = live.answeredAt !== null && ['talking', 'reconnecting'].includes(live.phase);
  return (
    <>
      <View style={styles.status}>
        {text && (
          <Text role="status" size={16} weight={500} color={tone} center>
            {text}
          </Text>
        )}
        {timed && <CallTimer since={live.answeredAt ?? ''} size={16} weight={500} color={text ? 'muted' : tone} />}
        {live.recording && <Tag dot label="Recording" tone="danger" />}
      </View>
      {role === 'elsewhere' && timed && <Text variant="detail">{whereIs(live)}</Text>}
    </>
  );
}

export function InCallPanel({ call }: { call: AppCall }) {
  const { live } = call;
  const wide = useWide();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT && !wide;
  const [keypadWanted, setKeypad] = useState(false);
  const keypad = keypadWanted && takesDigits(live);
  const keyed = useCalling(({ keyed }) => (keyed?.callId === live.id ? keyed.digits : ''));
  const line = lineOf(live);
  useEffect(keepScreenOn, []);

  const end = live.phase !== 'transferring' && (
    <CallButton icon="call-end" label="Hang up" tone="danger" onPress={() => hangUp(live.id)} />
  );
  return (
    <Panel corners={<Corners live={live} />} footer={end}>
      <Party
        title={titleOf(live)}
        subtitle={keypad ? null : subtitleOf(live)}
        named={hasName(live)}
        avatar={keypad || live.transfer?.consult ? 0 : roomy ? 96 : 64}
        large={roomy}
      >
        <Status call={call} />
        {line && !keypad && <LinePill line={line} />}
        {(keypad || keyed !== '') && (
          <Text aria-label="Keys sent" role="log" size={24} weight={300} numberOfLines={1} style={styles.keyed}>
            {keyed.slice(-18)}
          </Text>
        )}
      </Party>
      <CallWarnings call={call} />
      {live.transfer?.consult && <Consultation callId={live.id} transfer={live.transfer} />}
      <View style={[styles.controls, !wide && styles.lower]}>
        {keypad && <KeyGrid size={roomy ? 62 : 50} onKey={(key) => sendDigits(live.id, key)} />}
        <CallControls call={call} size={roomy ? 80 : 72} keypad={keypad} onKeypad={() => setKeypad(!keypad)} />
      </View>
      {wide && live.kind === 'outside' && <NoteField callId={live.id} title={titleOf(live)} />}
    </Panel>
  );
}

export function PlacingPanel({ title, cancel }: { title: string; cancel: () => void }) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const large = !useWide() && roomy;
  return (
    <Panel footer={<CallButton icon="call-end" label="Hang up" tone="danger" onPress={cancel} />}>
      <Party title={title} avatar={large ? 96 : 64} large={large}>
        <Text role="status" size={16} weight={500} color="muted">
          Connecting
        </Text>
      </Party>
    </Panel>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', columnGap: 10 },
  keyed: { minHeight: 30, letterSpacing: 2 },
  lower: { flexGrow: 1, justifyContent: 'flex-end' },
  controls: { gap: 20 },
});
