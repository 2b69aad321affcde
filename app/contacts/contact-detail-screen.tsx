// One contact: how to reach them, where the deal stands, and all that has passed.
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button, IconButton } from '@/components/button';
import { useCallDraft } from '@/components/call/use-call-draft';
import { Group } from '@/components/card';
import { confirm } from '@/components/confirm';
import { Screen } from '@/components/screen';
import { SettingRow } from '@/components/setting-row';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useApi, useChange } from '@/hooks/use-api';
import { useMembers, useOnline } from '@/hooks/use-workspace';
import { placeCall } from '@/lib/calling/place-call';
import { STAGE_LOOKS } from '@/lib/contacts/stages';
import { flash, flashError } from '@/lib/flash';
import { goBack, navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Contact } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { MessageButton } from './message-button';
import { Timeline } from './timeline';

function Details({ contact: { name, company, email, phones, tags, stage, ownerId } }: { contact: Contact }) {
  const online = useOnline();
  const { nameOf } = useMembers();
  const [first] = phones;
  const call = (remote: string) =>
    ({ icon: 'call', tone: 'success', disabled: !online, onPress: () => void placeCall({ remote }) }) as const;
  const mail = (address: string) =>
    void openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(flashError);
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} size={84} />
        <View>
          <Text variant="display" center selectable>
            {name}
          </Text>
          {company && (
            <Text color="muted" center>
              {company}
            </Text>
          )}
        </View>
        <View style={styles.tags}>
          <Tag dot {...STAGE_LOOKS[stage]} />
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      </View>
      {first && (
        <View style={styles.actions}>
          <Button label="Call" style={styles.action} {...call(first)} />
          <MessageButton remote={first} />
        </View>
      )}
      <Group>
        {phones.map((phone) => (
          <SettingRow
            key={phone}
            icon="smartphone"
            tone="success"
            title={showNumber(phone)}
            subtitle="Phone"
            actions={
              phones.length > 1 && (
                <>
                  <MessageButton compact remote={phone} />
                  <IconButton label={`Call ${showNumber(phone)}`} {...call(phone)} />
                </>
              )
            }
          />
        ))}
        {email && <SettingRow icon="mail" title={email} subtitle="E-mail" onPress={() => mail(email)} />}
        <SettingRow icon="person" tone="violet" title={ownerId ? nameOf(ownerId) : 'Nobody'} subtitle="Owner" />
      </Group>
    </>
  );
}

export function ContactDetailScreen({ id }: ScreenProps<'ContactDetail'>) {
  const query = useApi('GET /contacts/:id', { params: { id } });
  const remove = useChange('DELETE /contacts/:id', {
    refresh: ['/calls', '/messages', '/threads'],
    onSuccess() {
      flash('Contact deleted');
      goBack();
    },
  });
  useCallDraft();

  async function ask({ name }: Contact) {
    const message =
      'Calls, texts and call notes stay in the log under the number. Other notes on this contact are deleted.';
    if (await confirm({ title: `Delete ${name}?`, message, action: 'Delete', danger: true }))
      remove.mutate({ params: { id } });
  }

  const { data } = query;
  const actions = data && (
    <>
      <IconButton
        icon="delete"
        tone="neutral"
        label="Delete contact"
        disabled={remove.isPending}
        onPress={() => void ask(data)}
      />
      <Button small variant="tinted" icon="edit" label="Edit" onPress={() => navigate('ContactEdit', { id })} />
    </>
  );
  return (
    <Screen scroll title="Contact" actions={actions}>
      <Loaded query={query}>
        {(contact) => (
          <>
            <Details contact={contact} />
            <Timeline contactId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 10, paddingTop: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  actions: { flexDirection: 'row', gap: 12 },
  action: { flex: 1 },
});
