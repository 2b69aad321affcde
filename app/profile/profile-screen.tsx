// The member's status, how they are reached and told, their devices, and signing out.
import { useState } from 'react';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { NotificationSetup } from '@/components/call/notification-setup';
import { Group, Section } from '@/components/card';
import { Segments } from '@/components/choices';
import { Field } from '@/components/field';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SettingRow, SwitchRow } from '@/components/setting-row';
import { Sheet } from '@/components/sheet';
import { ROLE_LABELS, STATUS_LOOKS } from '@/constants/labels';
import { useChange } from '@/hooks/use-api';
import { useMe, useWorkspace } from '@/hooks/use-workspace';
import { noteMember } from '@/lib/events/freshness';
import { navigate } from '@/lib/navigation/navigate';
import { CHOSEN_STATUSES, type ChosenStatus } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { SignOutButton } from '../auth/sign-out-button';
import { Devices } from './devices';
import { WebsiteExtras } from './website-extras';

const STATUSES = CHOSEN_STATUSES.map((value) => ({ value, label: STATUS_LOOKS[value].label }));
const STATUS_EFFECTS: Record<ChosenStatus, string> = {
  available: 'Calls to your numbers ring you.',
  away: 'Calls to your numbers pass you by. You can still place calls.',
  offline: 'You aren’t rung, and your team sees you as offline.',
};
const NOTICES = [
  { key: 'missedCalls', icon: 'call-missed', tone: 'danger', title: 'Missed calls' },
  { key: 'voicemail', icon: 'voicemail', tone: 'warning', title: 'Voicemail' },
  { key: 'messages', icon: 'chat', tone: 'primary', title: 'New messages' },
] as const;

function NameSheet({ onClose }: { onClose: () => void }) {
  const [name, setName] = useState(useMe().name);
  const rename = useChange('PATCH /me', { form: true, refresh: ['/session'], onSuccess: onClose });
  const save = () => rename.mutate({ body: { name } });
  return (
    <Sheet open title="Your name" onClose={onClose}>
      <Field
        autoFocus
        label="Name"
        value={name}
        onChangeText={setName}
        error={rename.fields.name ?? rename.problem}
        onSubmitEditing={save}
      />
      <Button label="Save" busy={rename.isPending} onPress={save} />
    </Sheet>
  );
}

export function ProfileScreen() {
  const me = useMe();
  const workspace = useWorkspace();
  const [renaming, setRenaming] = useState(false);
  const change = useChange('PATCH /me', { onSuccess: noteMember });
  const asked = change.isPending ? change.variables.body : undefined;
  const status = asked?.status ?? me.chosenStatus;
  return (
    <Screen scroll title="Profile">
      <Group>
        <Row
          chevron
          title={me.name}
          subtitle={`${ROLE_LABELS[me.role]} · ${me.email}`}
          left={<Avatar name={me.name} size={52} status={me.status} />}
          onPress={() => setRenaming(true)}
        />
      </Group>
      <Section title="Status" footer={STATUS_EFFECTS[status]}>
        <Segments
          label="Status"
          options={STATUSES}
          value={status}
          onChange={(chosen) => change.mutate({ body: { status: chosen } })}
        />
      </Section>
      <Group title="Calling">
        <SettingRow
          icon="phone-forwarded"
          tone="success"
          title="Own phone"
          subtitle={me.forwardPhone ? showNumber(me.forwardPhone) : 'Take calls with no internet'}
          onPress={() => navigate('OwnPhone')}
        />
        <SettingRow
          icon="headset"
          title="Audio"
          subtitle="Microphone, speaker and a test call"
          onPress={() => navigate('Audio')}
        />
      </Group>
      <Group title="Notifications">
        <NotificationSetup />
        {NOTICES.map(({ key, ...row }) => (
          <SwitchRow
            key={key}
            {...row}
            value={asked?.notifications?.[key] ?? me.notifications[key]}
            onChange={(on) => change.mutate({ body: { notifications: { [key]: on } } })}
          />
        ))}
      </Group>
      {me.role === 'admin' && (
        <Group title={workspace.name}>
          <SettingRow
            icon="business"
            title="Workspace"
            subtitle="Name, country and time zone"
            onPress={() => navigate('Workspace')}
          />
          <SettingRow
            icon="shield"
            tone="warning"
            title="Dialling limits"
            subtitle="Where the team may call, and for how long"
            onPress={() => navigate('DiallingPolicy')}
          />
        </Group>
      )}
      <WebsiteExtras />
      <Devices />
      <SignOutButton />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
