// Opens a vendor's authorisation page in the system's web view.
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_SCHEME } from '@/shared/push';
import type * as Web from './vendor-page';

export const RETURN_TO: typeof Web.RETURN_TO = 'app';

export const visitVendor: typeof Web.visitVendor = async (findUrl) => {
  const result = await openAuthSessionAsync(await findUrl(), `${APP_SCHEME}://app/integrations`);
  return result.type === 'success' ? String(parse(result.url).queryParams?.answer) : null;
};
