// Ends a call from what was saved of it, after the process that carried it has died.
import type { SentRequest } from './client-transactions';
import { Answers, Dialog, type DialogState } from './dialog';
import { sendReply, type ReplyPath } from './server-transactions';
import type { Stack } from './stack';
import { T1 } from './timers';

export type Orphan =
  | { stage: 'ringing'; path: ReplyPath }
  | { stage: 'calling'; sent: SentRequest }
  | { stage: 'answered'; dialog: DialogState };

/** More requests than the dead process can have sent since its last save reached the disk. */
const CSEQ_MARGIN = 10_000;

export function endOrphan(stack: Stack, orphan: Orphan) {
  switch (orphan.stage) {
    case 'ringing': {
      // With no transaction to take the ACK, the refusal is simply sent a few times.
      const refuse = () => sendReply(stack.wire, orphan.path, 480);
      refuse();
      if (!stack.wire.reliable) for (const ms of [T1, 3 * T1]) stack.timers.after(ms, refuse);
      return;
    }
    case 'calling': {
      const answers = new Answers(stack);
      const invite = stack.clients.open(orphan.sent, {
        ...stack.clients.unheeded(orphan.sent.draft),
        response: (response) => answers.take(response, orphan.sent, false, CSEQ_MARGIN),
      });
      return invite.adopt();
    }
    case 'answered':
      return new Dialog(stack, { ...orphan.dialog, cseq: orphan.dialog.cseq + CSEQ_MARGIN }).tell('BYE');
  }
}
