// The workspace's contacts, in order of name, with search.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/button';
import { useCallDraft } from '@/components/call/use-call-draft';
import { SearchBox } from '@/components/field';
import { PagedList } from '@/components/paged-list';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import type { EmptyProps } from '@/components/states';
import { Tag } from '@/components/tag';
import { usePagedApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { useOnline } from '@/hooks/use-workspace';
import { placeCall } from '@/lib/calling/place-call';
import { STAGE_LOOKS } from '@/lib/contacts/stages';
import { navigate, useOpenParams } from '@/lib/navigation/navigate';
import { fold } from '@/shared/folding';
import type { Contact } from '@/shared/model';
import { showNumber } from '@/shared/phone';

function ContactRow({ contact: { id, name, company, email, phones, stage } }: { contact: Contact }) {
  const [phone] = phones;
  const online = useOnline();
  return (
    <Row
      title={name}
      badge={<Tag {...STAGE_LOOKS[stage]} />}
      subtitle={company ?? (phone ? showNumber(phone) : email)}
      left={<Avatar name={name} />}
      selected={useOpenParams('ContactDetail')?.id === id}
      onPress={() => navigate('ContactDetail', { id })}
      actions={
        phone && (
          <IconButton
            icon="call"
            tone="success"
            label={`Call ${name}`}
            disabled={!online}
            onPress={() => void placeCall({ remote: phone })}
          />
        )
      }
    />
  );
}

const add = () => navigate('ContactNew');

const NO_CONTACTS: EmptyProps = {
  icon: 'contacts',
  title: 'No contacts yet',
  message: 'Save the people you talk to, and their calls, texts and notes gather in one place.',
  action: { label: 'Add a contact', onPress: add },
};
const NO_MATCH: EmptyProps = {
  icon: 'search',
  tone: 'neutral',
  title: 'No matches',
  message: 'Try part of a name, company, e-mail or number.',
};

export function ContactsScreen() {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim(), 200);
  const online = useOnline();
  // Offline there is only the saved list to look through.
  const { query, items } = usePagedApi(
    'GET /contacts',
    { query: search && online ? { search } : {} },
    { keepPrevious: true },
  );
  const shown = online
    ? items
    : items.filter(({ name, company, phones }) => fold([name, company, ...phones].join(' ')).includes(fold(search)));
  useCallDraft();
  return (
    <Screen title="Contacts" actions={<IconButton variant="solid" icon="add" label="New contact" onPress={add} />}>
      <View style={styles.search}>
        <SearchBox label="Search contacts" maxLength={200} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={query}
        items={shown}
        empty={search ? NO_MATCH : NO_CONTACTS}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow contact={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 16, paddingVertical: 12 } });
