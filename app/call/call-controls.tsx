// The two rows of controls on a call, and the sheets that they open.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceChoices } from '@/components/call/device-choices';
import { ControlButton } from '@/components/call/round-button';
import { Sheet } from '@/components/sheet';
import { useMe } from '@/hooks/use-workspace';
import { moveHere, moveToPhone, setHeld, setMuted } from '@/lib/calling/call-actions';
import { type AppCall, isSettled, takesDigits, useCalling } from '@/lib/calling/store';
import { systemCalls } from '@/lib/calling/system-calls';
import { flashError } from '@/lib/flash';
import { TransferSheet } from './transfer';

interface CallControlsProps {
  call: AppCall;
  size: number;
  keypad: boolean;
  onKeypad: () => void;
}

export function CallControls({ call, size, keypad, onKeypad }: CallControlsProps) {
  const { live, role, muted, held } = call;
  const [sheet, setSheet] = useState<'transfer' | 'audio' | null>(null);
  const route = useCalling((calling) => calling.route);
  const { forwardPhone } = useMe();
  const settled = isSettled(live);
  const close = () => setSheet(null);
  // Nobody is at the other end of a greeting, so there is only Hang up, which saves it.
  if (live.phase === 'transferring' || live.kind === 'greeting') return null;

  const toPhone = () =>
    forwardPhone ? moveToPhone(live.id) : flashError('Verify your own phone in Profile, and calls can move to it.');
  return (
    <View style={styles.rows}>
      <View style={[styles.row, { gap: size * 0.3 }]}>
        <ControlButton
          size={size}
          icon={muted ? 'mic-off' : 'mic'}
          label={muted ? 'Unmute' : 'Mute'}
          on={muted && 'primary'}
          onPress={() => setMuted(live.id, !muted)}
        />
        <ControlButton
          size={size}
          icon={held ? 'play-arrow' : 'pause'}
          label={held ? 'Resume' : 'Hold'}
          on={held && 'warning'}
          disabled={!settled}
          onPress={() => setHeld(live.id, !held)}
        />
        <ControlButton
          size={size}
          icon={route === 'bluetooth' ? 'bluetooth' : 'volume-up'}
          label="Speaker"
          on={route === 'speaker' && 'primary'}
          disabled={role !== 'here'}
          onPress={() => (route ? systemCalls.setSpeaker(route !== 'speaker') : setSheet('audio'))}
        />
      </View>
      <View style={[styles.row, { gap: size * 0.3 }]}>
        <ControlButton
          size={size}
          icon="dialpad"
          label="Keypad"
          aria-expanded={keypad}
          on={keypad && 'primary'}
          disabled={!takesDigits(live)}
          onPress={onKeypad}
        />
        <ControlButton
          size={size}
          icon="swap-calls"
          label="Transfer"
          disabled={!settled || live.kind !== 'outside'}
          onPress={() => setSheet('transfer')}
        />
        {role === 'here' ? (
          <ControlButton
            size={size}
            icon="phone-forwarded"
            label="My phone"
            aria-label="Move to my phone"
            on={live.movingTo?.leg === 'phone' && 'primary'}
            disabled={!settled || live.movingTo !== null}
            onPress={toPhone}
          />
        ) : (
          <ControlButton
            size={size}
            icon="devices"
            label="Move here"
            on="success"
            disabled={live.phase === 'connecting'}
            onPress={() => moveHere(live.id)}
          />
        )}
      </View>
      {sheet === 'transfer' && <TransferSheet callId={live.id} onClose={close} />}
      <Sheet title="Speaker and microphone" open={sheet === 'audio'} onClose={close}>
        <DeviceChoices />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 16 },
  row: { flexDirection: 'row', justifyContent: 'center' },
});
