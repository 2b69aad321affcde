// A paged list inside a scrolling screen: one card for each day, and a button for the days before.
import { Fragment, type ReactNode } from 'react';
import type { PagedQuery } from '@/hooks/use-api';
import { dayOf } from '@/lib/call-log/call-wording';
import { Button } from './button';
import { Group } from './card';
import { Empty, type EmptyProps, Loaded } from './states';

interface DayGroupsProps<Item> {
  query: PagedQuery<unknown>;
  /** Newest first. */
  items: Item[];
  timeOf: (item: Item) => string;
  empty: EmptyProps;
  children: (item: Item) => ReactNode;
}

export function DayGroups<Item extends { id: string }>({
  query,
  items,
  timeOf,
  empty,
  children,
}: DayGroupsProps<Item>) {
  const days = new Map<string, Item[]>();
  for (const item of items) {
    const day = dayOf(timeOf(item));
    days.set(day, [...(days.get(day) ?? []), item]);
  }
  return (
    <Loaded query={query}>
      {() => (
        <>
          {items.length === 0 && <Empty {...empty} />}
          {[...days].map(([day, ofDay]) => (
            <Group key={day} title={day}>
              {ofDay.map((item) => (
                <Fragment key={item.id}>{children(item)}</Fragment>
              ))}
            </Group>
          ))}
          {query.hasNextPage && (
            <Button
              variant="plain"
              label="Show earlier"
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
