// On a phone, Enter starts a new line.
import type * as Web from './send-key';

export const isSendKey: typeof Web.isSendKey = () => false;
