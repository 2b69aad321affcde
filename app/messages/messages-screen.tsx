// The list of conversations.
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Count, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { usePagedApi } from '@/hooks/use-api';
import { useNumbers } from '@/hooks/use-workspace';
import { STATE_LABELS, type ThreadLine, threadLines, threadName, whenOf } from '@/lib/messages/conversation';
import { useOutbox } from '@/lib/messages/outbox';
import { navigate, useOpenParams } from '@/lib/navigation/navigate';
import { showNumber } from '@/shared/phone';
import { LinkBanner } from './link-banner';

function ThreadRow({ thread }: { thread: ThreadLine }) {
  const { numberId, remote, contactName, unread, last } = thread;
  const { numbers } = useNumbers();
  const open = useOpenParams('Thread');
  const line = numbers.length > 1 ? numbers.find(({ id }) => id === numberId) : undefined;
  const unsent = last.state === 'failed' || last.state === 'queued';
  return (
    <Row
      title={contactName ?? showNumber(remote)}
      left={<Avatar name={contactName} size={50} />}
      selected={open && threadName(open) === threadName(thread)}
      onPress={() => navigate('Thread', { numberId, remote })}
      subtitle={
        <>
          <Text size={14} color={unread ? 'text' : 'muted'} weight={unread ? 500 : 400} numberOfLines={1}>
            {last.direction === 'out' ? `You: ${last.body}` : last.body}
          </Text>
          {line && (
            <Text variant="small" numberOfLines={1}>
              via {line.label || showNumber(line.e164)}
            </Text>
          )}
        </>
      }
      right={
        <View style={styles.marks}>
          <Text variant="small" color={unread ? 'primary' : 'muted'} weight={unread ? 600 : 400}>
            {whenOf(last.createdAt)}
          </Text>
          {unsent ? (
            <Tag label={STATE_LABELS[last.state]} tone={last.state === 'failed' ? 'danger' : 'neutral'} />
          ) : (
            <Count value={unread} />
          )}
        </View>
      }
    />
  );
}

export function MessagesScreen() {
  const { query, items } = usePagedApi('GET /threads');
  const compose = { label: 'New message', onPress: () => navigate('NewMessage') };
  return (
    <Screen title="Messages" actions={<IconButton icon="edit" variant="solid" {...compose} />}>
      <LinkBanner />
      <PagedList
        query={query}
        items={threadLines(items, useOutbox().texts)}
        keyExtractor={threadName}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={{
          icon: 'chat',
          title: 'No conversations',
          message: 'Texts to and from your business numbers appear here.',
          action: { ...compose, label: 'Write a text' },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  marks: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 4, paddingTop: 4 },
});
