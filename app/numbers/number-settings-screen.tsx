// One number and its settings. Each change is saved as it is made.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { Flag } from '@/components/country-picker';
import { Field } from '@/components/field';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useApi, useChange } from '@/hooks/use-api';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { refresh } from '@/lib/api/query-client';
import { flash, flashError } from '@/lib/flash';
import { goBack, replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import { reachWarning, whoRings } from '@/lib/numbers/reach';
import { capabilitiesOf, STATE_LOOKS, TYPE_LOOKS } from '@/lib/numbers/wording';
import type { Sent } from '@/shared/api';
import { countryName } from '@/shared/countries';
import type { PhoneNumber } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { Assignees } from './assignees';
import { CallHandling } from './call-handling';

const Summary = ({ number }: { number: PhoneNumber }) => (
  <View style={styles.summary}>
    <Flag country={number.country} size={34} />
    <View style={styles.facts}>
      <Text variant="title" selectable>
        {showNumber(number.e164)}
      </Text>
      <Text variant="detail">
        {countryName(number.country)} · {number.monthlyCost} a month
      </Text>
      <View style={styles.tags}>
        <Tag dot {...STATE_LOOKS[number.state]} />
        <Tag {...TYPE_LOOKS[number.type]} />
        <Tag label={capabilitiesOf(number)} />
      </View>
    </View>
    <IconButton
      icon="content-copy"
      label="Copy number"
      onPress={() => void setStringAsync(number.e164).then(() => flash('Number copied'), flashError)}
    />
  </View>
);

function LabelField({ number }: { number: PhoneNumber }) {
  const [typed, setTyped] = useState<string | null>(null);
  const change = useChange('PATCH /numbers/:id', { onSuccess: () => flash('Label saved') });
  const save = () => {
    if (typed !== null && typed.trim() !== number.label)
      change.mutate({ params: { id: number.id }, body: { label: typed } });
  };
  return (
    <Field
      label="Label"
      placeholder="Such as Sales or Support"
      maxLength={60}
      enterKeyHint="done"
      value={typed ?? number.label}
      onChangeText={setTyped}
      onBlur={save}
    />
  );
}

function Release({ number: { id, e164 } }: { number: PhoneNumber }) {
  const release = useChange('DELETE /numbers/:id', {
    onSuccess() {
      flash('Number released');
      goBack();
    },
  });
  async function ask() {
    const message = 'It stops taking calls and texts at once, and someone else may buy it. Its history is kept.';
    if (await confirm({ title: `Release ${showNumber(e164)}?`, message, action: 'Release', danger: true }))
      release.mutate({ params: { id } });
  }
  return (
    <Button variant="tinted" tone="danger" label="Release number" busy={release.isPending} onPress={() => void ask()} />
  );
}

function Settings({ saved }: { saved: PhoneNumber }) {
  const isAdmin = useMe().role === 'admin';
  const { members, query } = useMembers();
  // A change stays pending until the number is read again, so that no control springs back in between.
  const change = useChange('PATCH /numbers/:id', { onSuccess: () => refresh('/numbers/:id') });
  const number = { ...saved, ...(change.isPending && change.variables.body) };
  const save = (body: Sent<'PATCH /numbers/:id', 'body'>) => change.mutate({ params: { id: saved.id }, body });
  const warning = query.data && reachWarning(number, whoRings(number, members));

  if (number.state === 'released') {
    const another = isAdmin ? { label: 'Buy another', onPress: () => replace('BuyNumber') } : undefined;
    return (
      <>
        <Card>
          <Summary number={number} />
        </Card>
        <Banner
          rounded
          tone={number.error ? 'danger' : 'neutral'}
          icon={number.error ? 'error' : 'info'}
          message={number.error ?? 'This number was released. Its calls and messages are kept.'}
          action={another}
        />
      </>
    );
  }
  return (
    <>
      <Card style={styles.spaced}>
        <Summary number={number} />
        {isAdmin && <LabelField number={number} />}
      </Card>
      {number.state === 'provisioning' && (
        <Banner
          rounded
          tone="primary"
          icon="hourglass-empty"
          message="Waiting for the carrier to confirm. You can set the number up meanwhile."
        />
      )}
      {warning && <Banner rounded icon="warning" message={`${warning}, so calls to this number end in voicemail.`} />}
      <Assignees number={number} onChange={(assignees) => save({ assignees })} />
      {number.voice && <CallHandling number={number} onChange={isAdmin ? save : undefined} />}
      {isAdmin && <Release number={number} />}
    </>
  );
}

export function NumberSettingsScreen({ id }: ScreenProps<'NumberSettings'>) {
  const query = useApi('GET /numbers/:id', { params: { id } });
  return (
    <Screen scroll title="Number settings" subtitle={query.data?.label || undefined}>
      <Loaded query={query}>{(number) => <Settings key={id} saved={number} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 16 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  facts: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
