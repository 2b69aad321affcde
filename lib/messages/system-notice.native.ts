// A phone in the background is told of texts by push, so the app adds nothing.
import type * as Web from './system-notice';

export const showSystemNotice: typeof Web.showSystemNotice = async () => {};
