// What the parts of live calling share.
import type { Trunk } from '../carrier/sip/contract';
import type { MediaEngine } from '../media/contract';
import type { Platform } from '../platform';
import type { CallAlerts, CallLog, DiallingGate, Waker } from './contract';
import type { Journal } from './journal';
import type { Registry } from './registry';
import type { Reservations } from './reservations';

export interface CallDependencies {
  trunk: Trunk;
  media: MediaEngine;
  callLog: CallLog;
  gate: DiallingGate;
  waker: Waker;
  alerts: CallAlerts;
  setGreeting(numberId: string, greetingId: string): Promise<void>;
}

export interface CallServices extends Platform, CallDependencies {
  journal: Journal;
  registry: Registry;
  reservations: Reservations;
}
