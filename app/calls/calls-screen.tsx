// Calls: the log by day, with its four filters, under whatever still awaits a rating or a save.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CallRow } from '@/components/call/call-row';
import { NotificationOffer } from '@/components/call/notification-setup';
import { Chips } from '@/components/choices';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import type { EmptyProps } from '@/components/states';
import { SwipeActions } from '@/components/swipe-actions';
import { Text } from '@/components/text';
import { usePagedApi } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-workspace';
import { withDays } from '@/lib/call-log/call-wording';
import { callBack, canCallBack } from '@/lib/calling/place-call';
import { navigate, useOpenParams } from '@/lib/navigation/navigate';
import type { Call } from '@/shared/model';
import { Unfinished } from './unfinished';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
  { value: 'inbound', label: 'Inbound' },
  { value: 'outbound', label: 'Outbound' },
] as const;
type Filter = (typeof FILTERS)[number]['value'];

const toDialer = { label: 'Open the dialer', onPress: () => navigate('Dialer') };
const EMPTY: Record<Filter, EmptyProps> = {
  all: {
    icon: 'history',
    title: 'No calls yet',
    message: 'Calls on your numbers will be listed here.',
    action: toDialer,
  },
  missed: { icon: 'check-circle', tone: 'success', title: 'No missed calls', message: 'Every caller got through.' },
  inbound: { icon: 'call-received', title: 'No inbound calls', message: 'Give your business number to your clients.' },
  outbound: {
    icon: 'call-made',
    title: 'No outbound calls',
    message: 'Calls that you place will be listed here.',
    action: toDialer,
  },
};

function LogRow({ call }: { call: Call }) {
  const me = useMe();
  const selected = useOpenParams('CallDetail')?.id === call.id;
  const back = { label: 'Call back', icon: 'call', tone: 'success', onPress: () => callBack(call, me.id) } as const;
  return (
    <SwipeActions actions={canCallBack(call, me.id) ? [back] : []}>
      <CallRow timeOnly call={call} selected={selected} onPress={() => navigate('CallDetail', { id: call.id })} />
    </SwipeActions>
  );
}

export function CallsScreen() {
  const [filter, setFilter] = useState<Filter>('all');
  const { query, items } = usePagedApi('GET /calls', { query: { filter } });
  const rows = useMemo(() => withDays(items), [items]);
  return (
    <Screen title="Calls">
      <NotificationOffer />
      <Unfinished />
      <Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} style={styles.filters} />
      <PagedList
        key={filter}
        query={query}
        items={rows}
        empty={EMPTY[filter]}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="caption" style={styles.day}>
              {item}
            </Text>
          ) : (
            <LogRow call={item} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 20, paddingTop: 6 },
  day: { paddingHorizontal: 20, paddingTop: 14, paddingBottom: 6 },
});
