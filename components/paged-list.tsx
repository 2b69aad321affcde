// A long list that loads as it scrolls, with its loading, empty and failed states.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import type { PagedQuery } from '@/hooks/use-api';
import { Button } from './button';
import { Empty, type EmptyProps, Loaded, Loading } from './states';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<unknown>;
  /** The query's items, or rows made from them. */
  items: readonly Item[];
  empty: EmptyProps;
}

export function PagedList<Item>({ query, items, empty, ...list }: PagedListProps<Item>) {
  const [pulled, setPulled] = useState(false);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const footer = query.isFetchNextPageError ? (
    <Button variant="plain" label="Load more" onPress={loadMore} />
  ) : (
    <Loading />
  );
  return (
    <Loaded query={query}>
      {() =>
        items.length === 0 && !list.ListHeaderComponent ? (
          <Empty {...empty} />
        ) : (
          <FlashList
            data={items}
            keyboardShouldPersistTaps="handled"
            // New rows arrive at the top and must come into view.
            maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            refreshing={pulled}
            onRefresh={() => {
              setPulled(true);
              void query.refetch().finally(() => setPulled(false));
            }}
            ListEmptyComponent={<Empty {...empty} />}
            ListFooterComponent={query.hasNextPage ? footer : null}
            {...list}
          />
        )
      }
    </Loaded>
  );
}
