// Starts a conversation: who it is to, and which business number it is from.
import { useState } from 'react';
import { Avatar } from '@/components/avatar';
import { Group } from '@/components/card';
import { Field } from '@/components/field';
import { Select } from '@/components/picker';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Empty, Loaded } from '@/components/states';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { useMe, useNumbers, useWorkspace } from '@/hooks/use-workspace';
import { canText } from '@/lib/messages/conversation';
import { queueText } from '@/lib/messages/outbox';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { mostLocalNumber, readNumber, showNumber } from '@/shared/phone';
import { Composer } from './composer';

function Suggestions({ search, onChoose }: { search: string; onChoose: (e164: string) => void }) {
  const query = { search: useDebounced(search).slice(0, 200), limit: 6 };
  const contacts = useApi('GET /contacts', { query }, { keepPrevious: true }).data?.items ?? [];
  const rows = contacts.flatMap(({ id, name, phones }) =>
    phones.map((phone) => (
      <Row
        key={id + phone}
        title={name}
        subtitle={showNumber(phone)}
        left={<Avatar name={name} size={40} />}
        onPress={() => onChoose(phone)}
      />
    )),
  );
  return rows.length > 0 && <Group title="Contacts">{rows}</Group>;
}

export function NewMessageScreen({ remote = '' }: ScreenProps<'NewMessage'>) {
  const me = useMe();
  const { defaultCountry } = useWorkspace();
  const { numbers, mine, query } = useNumbers();
  const [to, setTo] = useState(showNumber(remote));
  const [chosenId, setChosenId] = useState<string>();
  const [tried, setTried] = useState(false);
  const read = readNumber(to, defaultCountry);
  const e164 = 'e164' in read ? read.e164 : null;
  const lines = numbers.filter(canText);
  const line = lines.find(({ id }) => id === chosenId) ?? mostLocalNumber(mine.filter(canText), e164 ?? '') ?? lines[0];

  const send = (body: string) => {
    setTried(true);
    if (!e164 || !line) return false;
    queueText({ numberId: line.id, remote: e164 }, me.id, body);
    replace('Thread', { numberId: line.id, remote: e164 });
    return true;
  };

  const form = (
    <>
      <Select
        label="From"
        value={line?.id}
        onChange={setChosenId}
        options={lines.map(({ id, label, e164: own }) => ({
          value: id,
          label: [label, showNumber(own)].filter(Boolean).join(' · '),
        }))}
      />
      <Field
        label="To"
        placeholder="Name or phone number"
        autoFocus={!remote}
        autoCorrect={false}
        value={to}
        onChangeText={setTo}
        error={tried && 'problem' in read ? read.problem : null}
      />
      <Suggestions search={e164 ?? to} onChoose={(phone) => setTo(showNumber(phone))} />
    </>
  );
  const none = (
    <Empty
      icon="sms"
      tone="neutral"
      title="No number that can text"
      message="An Admin can buy a number with SMS, or assign one to you."
    />
  );
  return (
    <Screen title="New message" scroll footer={line && <Composer draftName={`new ${remote}`} onSend={send} />}>
      <Loaded query={query}>{() => (line ? form : none)}</Loaded>
    </Screen>
  );
}
