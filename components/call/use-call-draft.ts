// Connects audio ahead of a call that is likely to be placed from this screen.
import { useEffect } from 'react';
import { usePane } from '@/hooks/use-layout';
import { prepareCall } from '@/lib/calling/draft';
import { useCalling } from '@/lib/calling/store';
import { useConnection } from '@/lib/events/socket';

export function useCallDraft(likely = true): void {
  const connected = useConnection((connection) => connection.connected);
  const idle = useCalling(({ calls, placing }) => calls.length === 0 && !placing);
  const ready = usePane().active && likely && connected && idle;
  useEffect(() => {
    if (ready) prepareCall();
  }, [ready]);
}
