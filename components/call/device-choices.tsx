// The choice of microphone and speaker. One that is unplugged stays chosen, and is used again when it comes back.
import { Select } from '@/components/picker';
import { Text } from '@/components/text';
import { chooseDevice, type DeviceKind, deviceInUse, useAudioDevices } from '@/lib/audio/device-store';

function DeviceChoice({ kind, label }: { kind: DeviceKind; label: string }) {
  const devices = useAudioDevices();
  const chosen = devices.chosen[kind];
  const unplugged = chosen !== null && deviceInUse(kind, devices) === null;
  const known = unplugged ? [...devices.present[kind], chosen] : devices.present[kind];
  if (known.length === 0) return null;
  return (
    <Select<string | null>
      label={label}
      options={[{ value: null, label: 'System default' }, ...known.map(({ id, name }) => ({ value: id, label: name }))]}
      value={chosen?.id ?? null}
      hint={unplugged ? 'It is not plugged in, so the system default is used for now.' : undefined}
      onChange={(id) => chooseDevice(kind, known.find((device) => device.id === id) ?? null)}
    />
  );
}

export function DeviceChoices() {
  const none = useAudioDevices(({ present }) => present.microphone.length + present.speaker.length === 0);
  return (
    <>
      <DeviceChoice kind="microphone" label="Microphone" />
      <DeviceChoice kind="speaker" label="Speaker" />
      {none && (
        <Text color="muted">
          The system’s own choice is used. A browser lists the others once the microphone is allowed.
        </Text>
      )}
    </>
  );
}
