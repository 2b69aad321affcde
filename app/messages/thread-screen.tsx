// One conversation.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { Screen } from '@/components/screen';
import { Empty, Loaded } from '@/components/states';
import { useApi, useChange, usePagedApi } from '@/hooks/use-api';
import { usePane } from '@/hooks/use-layout';
import { useMe, useNumbers, useOnline } from '@/hooks/use-workspace';
import { placeCall } from '@/lib/calling/place-call';
import { type Bubble, bubblesOf, threadName, whyClosed } from '@/lib/messages/conversation';
import { queueText, useOutbox } from '@/lib/messages/outbox';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Thread } from '@/shared/model';
import { isE164, showNumber } from '@/shared/phone';
import { Composer } from './composer';
import { MessageBubble } from './message-bubble';

const NEAR_END = 120;

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A conversation counts as read only while someone can see it. */
function useMarkRead({ numberId, remote, unread, last }: Partial<Thread> = {}): void {
  const { mutate } = useChange('POST /threads/read', { form: true });
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
  const online = useOnline();
  const seen = usePane().active && inFront && online && Boolean(unread);
  useEffect(() => {
    if (seen && numberId && remote) mutate({ body: { numberId, remote } });
  }, [seen, numberId, remote, last?.id, mutate]);
}

export function ThreadScreen({ numberId, remote }: ScreenProps<'Thread'>) {
  const key = { numberId, remote };
  const me = useMe();
  const online = useOnline();
  const list = useRef<FlashListRef<Bubble>>(null);
  const atEnd = useRef(true);
  const { numbers, query: numbersQuery } = useNumbers();
  const { query, items } = usePagedApi('GET /messages', { query: key });
  const listed = usePagedApi('GET /threads').items.find((other) => threadName(other) === threadName(key));
  const thread = useApi('GET /threads', { query: key }, { enabled: !listed }).data?.items[0];
  const { contactId, contactName, optedOut } = listed ?? thread ?? {};
  useMarkRead(listed ?? thread);

  const bubbles = bubblesOf(key, items, useOutbox().texts);
  const line = numbers.find(({ id }) => id === numberId);
  const closed = numbersQuery.data && whyClosed(remote, line, optedOut);
  const via = line && `via ${line.label || showNumber(line.e164)}`;

  const actions = isE164(remote) && (
    <>
      {contactId ? (
        <IconButton icon="person" label="Open contact" onPress={() => navigate('ContactDetail', { id: contactId })} />
      ) : (
        <IconButton icon="person-add" label="Save contact" onPress={() => navigate('ContactNew', { phone: remote })} />
      )}
      {line?.voice && <IconButton icon="call" label="Call" disabled={!online} onPress={() => void placeCall(key)} />}
    </>
  );
  const send = (body: string) => {
    queueText(key, me.id, body);
    requestAnimationFrame(() => list.current?.scrollToEnd());
  };

  return (
    <Screen
      title={contactName ?? showNumber(remote)}
      subtitle={[contactName && showNumber(remote), via].filter(Boolean).join(' · ')}
      leading={<Avatar name={contactName} size={36} />}
      actions={actions}
      footer={
        closed ? (
          <Banner tone="neutral" icon="block" message={closed} />
        ) : (
          <Composer draftName={threadName(key)} onSend={send} />
        )
      }
    >
      {bubbles.length === 0 ? (
        <Loaded query={query}>
          {() => <Empty icon="chat" title="No texts yet" message="Write the first one below." />}
        </Loaded>
      ) : (
        // The keyboard and a growing composer shrink the list, and must not cover the newest text.
        <View style={styles.list} onLayout={() => atEnd.current && list.current?.scrollToEnd({ animated: false })}>
          <FlashList
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
              atEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
            }}
            ref={list}
            data={bubbles}
            keyExtractor={({ id }) => id}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }}
            onStartReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            renderItem={({ item, index }) => <MessageBubble bubble={item} previous={bubbles[index - 1]} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
