// An Android phone has one token for rings and notices. An iPhone's two are in `push-address.ios.ts`.
import type { PushAddress } from './push-contract';

export const pushAddress = (token: string | null): PushAddress | null => (token ? { service: 'fcm', token } : null);
