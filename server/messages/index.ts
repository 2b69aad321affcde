// Text messages: the carrier link, and what is sent over it and comes in by it.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@/shared/model';
import type { CallLog } from '../calls/contract';
import { openSmppLink } from '../carrier/smpp/link';
import type { Platform } from '../platform';
import { startCallerTexts } from './caller-texts';
import type { MessageContext } from './context';
import { finishOverdueTexts, takePart } from './inbound';
import { takeReceipt, tidyReceipts } from './receipts';
import { messageRecordOf } from './record';
import { messageHandlers } from './routes';
import { startSender } from './sender';

export const UPKEEP_MS = 15_000;
const FINISH_SENDING_MS = 3000;

export interface MessageFeed {
  /** Runs on the server that stored a new message or a new state. A listener must not throw. */
  onMessage(listener: (message: Message) => void): void;
}

interface Extras {
  smppUrl: string | undefined;
  gate: MessageContext['gate'];
  callLog: CallLog;
}

export function startMessages(platform: Platform, { smppUrl, gate, callLog }: Extras) {
  const { clock, events, log } = platform;
  const listeners: ((message: Message) => void)[] = [];
  let lastStamp = 0;

  const context: MessageContext = {
    ...platform,
    gate,
    stamp: () => new Date((lastStamp = Math.max(clock.now(), lastStamp + 1))),
    announce(row) {
      const message = messageRecordOf(row);
      events.emit(row.workspaceId, { to: 'number', numberId: row.numberId }, { type: 'message.status', message });
      if (row.state === 'queued') sender?.wake();
      for (const listener of listeners) listener(message);
    },
  };

  const link = smppUrl
    ? openSmppLink({
        url: smppUrl,
        log,
        onPart: (from, to, part) => takePart(context, from, to, part),
        onReceipt: (receipt) => takeReceipt(context, receipt),
        onChange: () => sender?.wake(),
      })
    : null;
  const sender = link && startSender(context, link);

  let cancelUpkeep = () => {};
  async function upkeep(): Promise<void> {
    try {
      await sender?.recover();
      await finishOverdueTexts(context);
      await tidyReceipts(context);
    } catch (error) {
      log.warn({ err: error }, 'The upkeep of texts failed');
    }
    cancelUpkeep = clock.after(UPKEEP_MS, () => (lastUpkeep = upkeep()));
  }
  let lastUpkeep = upkeep();

  return {
    handlers: messageHandlers(context, link),
    alerts: startCallerTexts(context, link, callLog),
    onMessage: (listener: (message: Message) => void) => void listeners.push(listener),
    linkUp: () => link?.up ?? false,
    async close() {
      cancelUpkeep();
      await lastUpkeep;
      cancelUpkeep();
      await Promise.race([sender?.stop(), sleep(FINISH_SENDING_MS, null, { ref: false })]);
      await link?.close();
      await sender?.stop();
    },
  };
}
