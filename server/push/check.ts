// Tries the operator's push keys against Apple and Google, without notifying anyone.
import type { Settings } from '../settings';
import { openApns } from './apns';
import { openFcm } from './fcm';

export interface PushCheck {
  service: 'apns' | 'fcm';
  state: 'working' | 'unconfigured' | 'broken';
  problem?: string;
}

type Checkable = { check(): Promise<void>; close?(): void } | null;

async function check(service: PushCheck['service'], open: () => Checkable): Promise<PushCheck> {
  try {
    const sender = open();
    await sender?.check().finally(sender.close);
    return { service, state: sender ? 'working' : 'unconfigured' };
  } catch (error) {
    return { service, state: 'broken', problem: (error as Error).message };
  }
}

export const checkPush = (settings: Settings, ca?: string): Promise<PushCheck[]> =>
  Promise.all([
    check('apns', () => openApns(settings, Date.now, ca)),
    check('fcm', () => openFcm(settings, Date.now, ca)),
  ]);
