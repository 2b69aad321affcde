// Searches the numbers on offer and buys one.
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card, Group } from '@/components/card';
import { Segments } from '@/components/choices';
import { confirm } from '@/components/confirm';
import { CountrySelect, Flag } from '@/components/country-picker';
import { Field, Labelled } from '@/components/field';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Empty, Loaded } from '@/components/states';
import { useChange, usePagedApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { useServer, useWorkspace } from '@/hooks/use-workspace';
import { refresh } from '@/lib/api/query-client';
import { replace } from '@/lib/navigation/navigate';
import { capabilitiesOf, optionsOf, TYPE_LOOKS } from '@/lib/numbers/wording';
import { countryName } from '@/shared/countries';
import type { AvailableNumber, NumberType } from '@/shared/model';
import { plainDigits, showNumber } from '@/shared/phone';

export function BuyNumberScreen() {
  const [country, setCountry] = useState(useWorkspace().defaultCountry);
  const [type, setType] = useState<NumberType>('local');
  const [typed, setTyped] = useState('');
  const pattern = useDebounced(plainDigits(typed));
  const sandbox = useServer()?.sandbox;
  const { query, items } = usePagedApi(
    'GET /numbers/available',
    { query: { country, type, pattern, limit: 20 } },
    { staleTime: 0 },
  );
  const purchase = useChange('POST /numbers', { onSuccess: ({ id }) => replace('NumberSettings', { id }) });

  async function buy({ e164, monthlyCost }: AvailableNumber) {
    const agreed = await confirm({
      title: `Buy ${showNumber(e164)}?`,
      message: sandbox
        ? 'This is a sandbox number. It costs nothing, and only the sandbox’s phones can reach it.'
        : `It costs ${monthlyCost} a month until you release it.`,
      action: 'Buy number',
    });
    if (agreed) purchase.mutate({ body: { e164 } }, { onError: () => void refresh('/numbers/available') });
  }

  return (
    <Screen scroll title="Buy number">
      <Card>
        <CountrySelect label="Country" value={country} onChange={setCountry} />
        <Labelled label="Type">
          <Segments label="Type" options={optionsOf(TYPE_LOOKS)} value={type} onChange={setType} />
        </Labelled>
        <Field
          label="Area code or digits"
          placeholder="Optional"
          hint="Use * for any digit."
          inputMode="tel"
          maxLength={30}
          value={typed}
          onChangeText={setTyped}
        />
      </Card>
      <Loaded query={query}>
        {() =>
          items.length === 0 ? (
            <Empty
              icon="search"
              tone="neutral"
              title="No numbers found"
              message={
                pattern
                  ? 'Try fewer digits, or the other type.'
                  : `None of this type is on offer in ${countryName(country)}. Try the other type.`
              }
            />
          ) : (
            <Group title="Available numbers">
              {items.map((offer) => (
                <Row
                  key={offer.e164}
                  title={showNumber(offer.e164)}
                  subtitle={`${offer.monthlyCost} a month · ${capabilitiesOf(offer)}`}
                  lines={2}
                  left={<Flag country={offer.country} />}
                  actions={
                    <Button
                      small
                      variant="tinted"
                      label="Buy"
                      aria-label={`Buy ${showNumber(offer.e164)}`}
                      disabled={purchase.isPending}
                      busy={purchase.isPending && purchase.variables.body.e164 === offer.e164}
                      onPress={() => void buy(offer)}
                    />
                  }
                />
              ))}
            </Group>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
