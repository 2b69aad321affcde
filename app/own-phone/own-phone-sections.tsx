// The lower parts of Own phone: "Ring me", the PIN for calling out, and the keys that work during a call.
import { useState } from 'react';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Group } from '@/components/card';
import { Field } from '@/components/field';
import type { IconName } from '@/components/icon';
import { Row } from '@/components/row';
import { SettingRow } from '@/components/setting-row';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useChange } from '@/hooks/use-api';
import { flash } from '@/lib/flash';
import { DEVICE_VERDICTS, PHONE_VERDICTS, useReachChecks, type Verdict } from '@/lib/own-phone/reach-checks';
import type { Member } from '@/shared/model';
import { showNumber } from '@/shared/phone';

const VerdictRow = ({
  icon,
  title,
  verdict: { advice, ...tag },
}: {
  icon: IconName;
  title: string;
  verdict: Verdict;
}) => <SettingRow icon={icon} tone={tag.tone} title={title} subtitle={advice} right={<Tag {...tag} />} />;

export function RingMe() {
  const test = useChange('POST /me/ring-test');
  const check = useReachChecks((checks) => test.data && checks[test.data.id]) ?? test.data;
  return (
    <Group title="Can you be reached?">
      <SettingRow
        icon="ring-volume"
        title="Ring me"
        subtitle="Rings your phone and each of your devices, and reports on each."
        disabled={test.isPending || check?.finished === false}
        onPress={() => test.mutate({})}
      />
      {check?.phone && (
        <VerdictRow
          icon="smartphone"
          title={showNumber(check.phone.e164)}
          verdict={PHONE_VERDICTS[check.phone.result]}
        />
      )}
      {check?.devices.map(({ id, name, result }) => (
        <VerdictRow key={id} icon="devices" title={name} verdict={DEVICE_VERDICTS[result]} />
      ))}
    </Group>
  );
}

function PinSheet({ removable, onClose }: { removable: boolean; onClose: () => void }) {
  const [pin, setPin] = useState('');
  const done = (message: string) => () => {
    flash(message);
    onClose();
  };
  const save = useChange('PUT /me/pin', { form: true, refresh: ['/session'], onSuccess: done('PIN saved') });
  const remove = useChange('DELETE /me/pin', { refresh: ['/session'], onSuccess: done('PIN removed') });
  const submit = () => save.mutate({ body: { pin } });
  return (
    <Sheet open title="PIN for calling out" onClose={onClose}>
      <Field
        autoFocus
        secureTextEntry
        label="New PIN"
        hint="Six digits. Five wrong tries lock it."
        inputMode="numeric"
        autoComplete="off"
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={submit}
        error={save.fields.pin}
      />
      <FormProblem message={save.problem} />
      <Button label="Save PIN" busy={save.isPending} onPress={submit} />
      {removable && <Button label="Remove PIN" variant="plain" tone="danger" onPress={() => remove.mutate({})} />}
    </Sheet>
  );
}

const PIN_STATES: Record<Member['pin'], string> = { none: 'Not set', set: 'Set', locked: 'Locked' };

export function CallingOut({ pin }: Pick<Member, 'pin'>) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Group
        title="Calling out with no data"
        footer="Dial your business number from your phone and key in the PIN. You can then return a missed call, dial with the business caller ID, hear voicemail, or set yourself away."
      >
        <SettingRow
          icon="lock"
          tone={pin === 'locked' ? 'danger' : 'violet'}
          title="PIN"
          subtitle={pin === 'locked' ? 'It was keyed wrongly five times. Set a new one.' : undefined}
          value={PIN_STATES[pin]}
          onPress={() => setEditing(true)}
        />
      </Group>
      {editing && <PinSheet removable={pin !== 'none'} onClose={() => setEditing(false)} />}
    </>
  );
}

const KEY_CODES: [keys: string, does: string][] = [
  ['* 4', 'Hold, or resume'],
  ['* 8', 'Transfer to a colleague'],
  ['* 2', 'Move the call to the app'],
  ['* *', 'Send a star to the other party'],
];

export const KeyCodes = () => (
  <Group title="Keys during a call on the phone" footer="Every other key goes through to the other party.">
    {KEY_CODES.map(([keys, does]) => (
      <Row
        key={keys}
        title={does}
        right={
          <Text size={17} weight={600} color="primary">
            {keys}
          </Text>
        }
      />
    ))}
  </Group>
);
