// Says so when the server has no way to send texts.
import { Banner } from '@/components/banner';
import { useMessageSummary } from '@/lib/messages/unread';

const WORDS = {
  down: 'The carrier can’t be reached. Texts wait in the queue until it is back.',
  unconfigured: 'Texts aren’t set up on this server. Its operator can set SMPP_URL.',
};

export function LinkBanner() {
  const link = useMessageSummary()?.link ?? 'up';
  return link === 'up' ? null : <Banner message={WORDS[link]} />;
}
