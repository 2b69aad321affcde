// The workspace's numbers, with who answers each and how.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Flag } from '@/components/country-picker';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Empty, Loaded } from '@/components/states';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useApi } from '@/hooks/use-api';
import { useMe, useMembers } from '@/hooks/use-workspace';
import { navigate, useOpenParams } from '@/lib/navigation/navigate';
import { reachWarning, whoRings } from '@/lib/numbers/reach';
import { MODE_WORDS, STATE_LOOKS, TYPE_LOOKS } from '@/lib/numbers/wording';
import type { PhoneNumber } from '@/shared/model';
import { showNumber } from '@/shared/phone';

function Routing({ number }: { number: PhoneNumber }) {
  const { members, query } = useMembers();
  const reach = whoRings(number, members);
  const warning = query.data && reachWarning(number, reach);
  return (
    <View style={styles.lines}>
      <Text variant="detail" numberOfLines={1}>
        {[number.label && showNumber(number.e164), reach.map(({ member }) => member.name).join(', ')]
          .filter(Boolean)
          .join(' · ') || 'No members'}
      </Text>
      <View style={styles.tags}>
        <Tag {...TYPE_LOOKS[number.type]} />
        {number.voice && <Tag label={MODE_WORDS[number.forwardMode].label} />}
      </View>
      {warning && (
        <View style={styles.tags}>
          <Icon name="warning" size={14} color="warning" />
          <Text variant="small" weight={600} color="warning">
            {warning}
          </Text>
        </View>
      )}
    </View>
  );
}

function NumberRow({ number }: { number: PhoneNumber }) {
  const open = useOpenParams('NumberSettings')?.id;
  const past = number.error ?? (number.label ? showNumber(number.e164) : undefined);
  return (
    <Row
      title={number.label || showNumber(number.e164)}
      lines={2}
      left={<Flag country={number.country} size={26} />}
      subtitle={number.state === 'released' ? past : <Routing number={number} />}
      right={<Tag dot {...STATE_LOOKS[number.state]} />}
      selected={open === number.id}
      onPress={() => navigate('NumberSettings', { id: number.id })}
    />
  );
}

export function NumbersScreen() {
  const query = useApi('GET /numbers', { query: { state: 'all' } });
  const isAdmin = useMe().role === 'admin';
  const buy = () => navigate('BuyNumber');
  const held = query.data?.items.filter(({ state }) => state !== 'released') ?? [];
  const released = query.data?.items.filter(({ state }) => state === 'released').reverse() ?? [];
  return (
    <Screen
      title="Numbers"
      actions={isAdmin && held.length > 0 && <Button small icon="add" label="Buy" onPress={buy} />}
    >
      <Loaded query={query}>
        {() => (
          <ScrollView contentContainerStyle={styles.list}>
            {held.length === 0 && (
              <Empty
                icon="tag"
                title="No numbers yet"
                message={
                  isAdmin
                    ? 'Get a local or toll-free number to start taking calls.'
                    : 'Numbers appear here once an Admin assigns them.'
                }
                action={isAdmin ? { label: 'Buy', onPress: buy } : undefined}
              />
            )}
            {held.map((number) => (
              <NumberRow key={number.id} number={number} />
            ))}
            {released.length > 0 && (
              <Text role="heading" aria-level={2} variant="caption" style={styles.caption}>
                No longer held
              </Text>
            )}
            {released.map((number) => (
              <NumberRow key={number.id} number={number} />
            ))}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  lines: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  caption: { paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8 },
});
