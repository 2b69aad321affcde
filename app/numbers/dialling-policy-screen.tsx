// The Admin's limits on everything that costs money: where calls and texts may go, and how much.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormProblem } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Group, Section } from '@/components/card';
import { Flag } from '@/components/country-picker';
import { Field, SearchBox } from '@/components/field';
import { Screen } from '@/components/screen';
import { SettingRow, SwitchRow } from '@/components/setting-row';
import { Sheet } from '@/components/sheet';
import { Empty, Loaded } from '@/components/states';
import { useApi, useChange } from '@/hooks/use-api';
import { refresh } from '@/lib/api/query-client';
import { flash } from '@/lib/flash';
import type { Reply } from '@/shared/api';
import { callingCode, COUNTRIES, countryName, searchCountries } from '@/shared/countries';
import { plainDigits } from '@/shared/phone';

type Standing = Reply<'GET /dialling-policy'>;

const CAPS = [
  { cap: 'concurrentCalls', label: 'Outside calls at once' },
  { cap: 'callMinutes', label: 'Longest call, in minutes' },
  { cap: 'dailyMinutes', label: 'Minutes a day' },
] as const;

const NAMED_IN_SUMMARY = 4;

function Caps({ policy, limits, minutesToday }: Standing) {
  const [typed, setTyped] = useState<Record<string, string>>({});
  const save = useChange('PATCH /dialling-policy', { form: true, onSuccess: () => flash('Limits saved') });
  const body = Object.fromEntries(
    Object.entries(typed).map(([cap, text]) => [cap, Number(plainDigits(text).replace(/[\s,](?=\d{3}\b)/g, ''))]),
  );
  return (
    <Section
      title="Caps"
      footer="They cover dialled, forwarded and transferred calls. A call is warned a minute before a cap ends it. Emergency calls are never capped."
    >
      <Card style={styles.spaced}>
        {CAPS.map(({ cap, label }) => (
          <Field
            key={cap}
            label={label}
            hint={`${cap === 'dailyMinutes' ? `${minutesToday} used today. ` : ''}This server allows up to ${limits[cap].toLocaleString('en')}.`}
            error={save.fields[cap]}
            inputMode="numeric"
            value={typed[cap] ?? String(policy[cap])}
            onChangeText={(text) => setTyped({ ...typed, [cap]: text })}
            onSubmitEditing={() => save.mutate({ body })}
          />
        ))}
        <FormProblem message={save.problem} />
        <Button label="Save" busy={save.isPending} onPress={() => save.mutate({ body })} />
      </Card>
    </Section>
  );
}

function Countries({ policy, limits }: Standing) {
  const [search, setSearch] = useState<string | null>(null);
  const save = useChange('PATCH /dialling-policy', { onSuccess: () => refresh('/dialling-policy') });
  const allowed = (save.isPending && save.variables.body?.countries) || policy.countries;
  const allow = (countries: string[]) => save.mutate({ body: { countries } });
  const named = searchCountries(allowed).slice(0, NAMED_IN_SUMMARY).map(countryName).join(', ');
  const more = allowed.length - NAMED_IN_SUMMARY;
  const found = search === null ? [] : searchCountries(limits.countries, search);
  const top = (
    <View>
      <SearchBox label="Search countries" value={search ?? ''} onChangeText={setSearch} />
      <View style={styles.shortcuts}>
        <Button
          small
          variant="plain"
          label="Reset to default"
          onPress={() => allow(COUNTRIES.filter((code) => limits.countries.includes(code)))}
        />
        <Button small variant="plain" label="Turn all off" onPress={() => allow([])} />
      </View>
    </View>
  );
  return (
    <Group title="Destinations" footer="Premium-rate, shared-cost and satellite numbers are always blocked.">
      <SettingRow
        icon="public"
        title={`${allowed.length} ${allowed.length === 1 ? 'country' : 'countries'} allowed`}
        subtitle={more > 0 ? `${named} and ${more} more` : named || 'No outside call or text can be made.'}
        onPress={() => setSearch('')}
      />
      <Sheet flush tall title="Allowed countries" open={search !== null} onClose={() => setSearch(null)} top={top}>
        {found.map((code) => (
          <SwitchRow
            key={code}
            left={<Flag country={code} />}
            title={countryName(code)}
            subtitle={callingCode(code)}
            value={allowed.includes(code)}
            onChange={(on) => allow(on ? [...allowed, code] : allowed.filter((other) => other !== code))}
          />
        ))}
        {found.length === 0 && <Empty icon="search" tone="neutral" title="No such country" />}
      </Sheet>
    </Group>
  );
}

export function DiallingPolicyScreen() {
  const query = useApi('GET /dialling-policy', undefined, { staleTime: 0 });
  return (
    <Screen scroll title="Dialling limits">
      <Loaded query={query}>
        {(standing) => (
          <>
            <Countries {...standing} />
            <Caps {...standing} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 16 },
  shortcuts: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -12 },
});
