// Texts one of a contact's phones, in their latest conversation if there is one, so that its history is in view.
import { Button, IconButton } from '@/components/button';
import { useApi } from '@/hooks/use-api';
import { useNumbers } from '@/hooks/use-workspace';
import { canText } from '@/lib/messages/conversation';
import { navigate } from '@/lib/navigation/navigate';
import { showNumber } from '@/shared/phone';

export function MessageButton({ remote, compact }: { remote: string; compact?: boolean }) {
  const lines = useNumbers().numbers.filter(canText);
  const threads = useApi('GET /threads', { query: { remote } }).data?.items;
  if (lines.length === 0) return null;

  const latest = threads?.find(({ numberId }) => lines.some(({ id }) => id === numberId));
  const write = () =>
    latest ? navigate('Thread', { numberId: latest.numberId, remote }) : navigate('NewMessage', { remote });
  return compact ? (
    <IconButton icon="chat" label={`Message ${showNumber(remote)}`} onPress={write} />
  ) : (
    <Button icon="chat" variant="tinted" label="Message" style={{ flex: 1 }} onPress={write} />
  );
}
