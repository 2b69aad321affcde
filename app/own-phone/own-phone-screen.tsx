// Own phone: the phone that takes a member's calls with no internet, and when it rings. An Admin may set it for others.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { PhoneVerification } from '@/components/call/phone-verification';
import { Card, Group, Section } from '@/components/card';
import { confirm } from '@/components/confirm';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SettingRow, SwitchRow } from '@/components/setting-row';
import { Empty, Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useChange } from '@/hooks/use-api';
import { useMe, useMembers } from '@/hooks/use-workspace';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { ForwardMode, Member } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { CallingOut, KeyCodes, RingMe } from './own-phone-sections';

const MODES: { mode: ForwardMode | null; title: string; subtitle: string }[] = [
  { mode: null, title: 'As each number is set', subtitle: 'Follow the forwarding in Number settings.' },
  { mode: 'app', title: 'App only', subtitle: 'New calls never ring the phone.' },
  {
    mode: 'app_then_phone',
    title: 'App, then phone',
    subtitle: 'The phone rings after 20 seconds, or sooner if the app is offline.',
  },
  { mode: 'phone', title: 'Phone only', subtitle: 'Calls go straight to the phone.' },
];

function ThePhone({ member, own }: { member: Member; own: boolean }) {
  const [changing, setChanging] = useState(false);
  const forgetOwn = useChange('DELETE /me/phone');
  const forgetOther = useChange('DELETE /members/:id/phone');
  const remove = async () => {
    const message = 'Calls will no longer ring it, and its PIN is forgotten.';
    if (!(await confirm({ title: 'Remove this phone?', message, action: 'Remove', danger: true }))) return;
    if (own) forgetOwn.mutate({});
    else forgetOther.mutate({ params: { id: member.id } });
  };
  if (!member.forwardPhone || changing) {
    return (
      <Section title="Phone">
        <Card style={styles.stack}>
          <Text color="muted">
            Take business calls on any phone, with no app and no internet. Callers never see its number.
          </Text>
          <PhoneVerification memberId={member.id} />
          {changing && (
            <Button
              small
              variant="plain"
              tone="neutral"
              label="Keep the present phone"
              onPress={() => setChanging(false)}
            />
          )}
        </Card>
      </Section>
    );
  }
  return (
    <Group title="Phone">
      <SettingRow
        icon="smartphone"
        tone="success"
        title={showNumber(member.forwardPhone)}
        right={<Tag dot label="Verified" tone="success" />}
      />
      <SettingRow icon="edit" title="Change phone" onPress={() => setChanging(true)} />
      <SettingRow icon="delete" tone="danger" title="Remove phone" chevron={false} onPress={() => void remove()} />
    </Group>
  );
}

function Forwarding({ member, own }: { member: Member; own: boolean }) {
  const changeOwn = useChange('PATCH /me', { refresh: ['/session'] });
  const changeOther = useChange('PATCH /members/:id');
  const change = (body: Partial<Pick<Member, 'forwardMode' | 'confirmByKey'>>) =>
    own ? changeOwn.mutate({ body }) : changeOther.mutate({ params: { id: member.id }, body });
  return (
    <>
      <Group
        title="When it rings"
        footer="Whichever you choose, the phone also rings to rescue a call that loses its connection."
      >
        {MODES.map(({ mode, ...words }) => {
          const chosen = mode === member.forwardMode;
          const mark = (
            <Icon
              name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
              size={22}
              color={chosen ? 'primary' : 'muted'}
            />
          );
          return (
            <Row
              key={words.title}
              {...words}
              lines={3}
              role="radio"
              aria-checked={chosen}
              left={mark}
              onPress={() => change({ forwardMode: mode })}
            />
          );
        })}
      </Group>
      <Group>
        <SwitchRow
          icon="dialpad"
          title="Press 1 to take a call"
          subtitle={
            member.confirmByKey
              ? 'Keeps the phone’s own voicemail from answering.'
              : 'Off: the phone’s own voicemail may take business calls.'
          }
          value={member.confirmByKey}
          onChange={(confirmByKey) => change({ confirmByKey })}
        />
      </Group>
    </>
  );
}

const Settings = ({ member, own }: { member: Member; own: boolean }) => (
  <>
    <ThePhone key={member.forwardPhone} member={member} own={own} />
    {member.forwardPhone && <Forwarding member={member} own={own} />}
    {own && <RingMe />}
    {own && member.forwardPhone && <CallingOut pin={member.pin} />}
    {member.forwardPhone && <KeyCodes />}
  </>
);

export function OwnPhoneScreen({ memberId }: ScreenProps<'OwnPhone'>) {
  const me = useMe();
  const { query, members } = useMembers();
  const own = !memberId || memberId === me.id;
  const other = me.role === 'admin' ? members.find(({ id }) => id === memberId) : undefined;
  const refusal = (
    <Empty
      icon="lock"
      tone="neutral"
      title="Not available"
      message="An Admin can set up the phone of a present member."
    />
  );
  return (
    <Screen scroll title="Own phone" subtitle={own ? undefined : other?.name}>
      {own ? (
        <Settings own member={me} />
      ) : (
        <Loaded query={query}>{() => (other ? <Settings own={false} member={other} /> : refusal)}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: 14 } });
