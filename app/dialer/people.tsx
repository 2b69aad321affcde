// The contacts and colleagues who match what is typed. A contact fills the number in; a colleague is rung at once.
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { MemberRow } from '@/components/call/member-row';
import { Row } from '@/components/row';
import { Empty } from '@/components/states';
import { Text } from '@/components/text';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { useMe, useMembers, useOnline } from '@/hooks/use-workspace';
import { findColleagues } from '@/lib/calling/colleagues';
import { typeNumber, useDialer } from '@/lib/calling/dialer-store';
import { callColleague } from '@/lib/calling/place-call';
import type { Member } from '@/shared/model';
import { showNumber } from '@/shared/phone';

const MATCHES = 8;

function useMatches(typed: string) {
  const search = useDebounced(typed.trim(), 150);
  const enabled = search.length >= 2 && typed !== '';
  const found = useApi('GET /contacts', { query: { search, limit: MATCHES } }, { enabled, keepPrevious: true }).data;
  const digits = search.replace(/\D/g, '').replace(/^0+/, '');
  const contacts = (enabled ? (found?.items ?? []) : []).flatMap(({ id, name, phones }) => {
    const matching = phones.filter((phone) => phone.includes(digits));
    return (matching.length > 0 ? matching : phones).map((phone) => ({ key: id + phone, name, phone }));
  });
  return { contacts, colleagues: findColleagues(useMembers().members, useMe().id, typed) };
}

function ring({ id, name }: Member): void {
  typeNumber('');
  void callColleague(id, name);
}

/** One line of them, under the number on a phone. */
export function BestMatches() {
  const typed = useDialer((dialer) => dialer.typed);
  const { contacts, colleagues } = useMatches(typed);
  if (typed === '') return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {colleagues.map((member) => (
        <Button
          key={member.id}
          small
          variant="tinted"
          tone="success"
          icon="headset"
          label={member.name}
          onPress={() => ring(member)}
        />
      ))}
      {contacts.map(({ key, name, phone }) => (
        <Button
          key={key}
          small
          variant="tinted"
          icon="person"
          label={`${name} · ${showNumber(phone)}`}
          onPress={() => typeNumber(showNumber(phone))}
        />
      ))}
    </ScrollView>
  );
}

const Caption = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} variant="caption" style={styles.caption}>
    {children}
  </Text>
);

export function PeopleList({
  search,
  captioned,
  onChosen,
}: {
  search: string;
  captioned?: boolean;
  onChosen?: () => void;
}) {
  const online = useOnline();
  const { contacts, colleagues } = useMatches(search);
  if (contacts.length + colleagues.length === 0) {
    return search === '' ? (
      <Empty
        icon="group"
        tone="neutral"
        title="No colleagues yet"
        message="People who join your team can be rung from here, at no cost."
      />
    ) : (
      <Empty icon="search" tone="neutral" title="Nobody matches" message="Any full number can still be dialled." />
    );
  }
  return (
    <>
      {contacts.length > 0 && <Caption>Matching contacts</Caption>}
      {contacts.map(({ key, name, phone }) => (
        <Row
          key={key}
          title={name}
          subtitle={showNumber(phone)}
          left={<Avatar name={name} size={40} />}
          onPress={() => typeNumber(showNumber(phone))}
        />
      ))}
      {captioned && colleagues.length > 0 && <Caption>Colleagues</Caption>}
      {colleagues.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          disabled={!online || member.status === 'offline'}
          onPress={() => {
            onChosen?.();
            ring(member);
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  caption: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8 },
});
