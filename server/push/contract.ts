// What each push service is asked to send, and what it may answer.
import type { NativeRing, NativeRingOver, PushNotice, PushRing } from '@/shared/push';

export type Push =
  | { kind: 'ring'; web: PushRing; native: NativeRing }
  | { kind: 'ring_over'; data: NativeRingOver }
  | { kind: 'notice'; notice: PushNotice };

export type PushResult =
  | { outcome: 'sent' }
  /** The service says that this address will never work again. */
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'failed'; reason: string; retry: boolean };

export type Send<Address> = (address: Address, push: Push, ttlSec: number) => Promise<PushResult>;

export const failure = (status: number, reason: string, staleKey = false): PushResult => ({
  outcome: 'failed',
  reason: `${status} ${reason}`.slice(0, 200),
  retry: staleKey || status >= 500,
});

/** Makes a value once and shares it until it is `lifeMs` old, is dropped, or has failed to be made. */
export function renewed<Value>(now: () => number, lifeMs: number, make: () => Promise<Value>) {
  let held: { value: Promise<Value>; until: number } | undefined;
  const drop = (value: Promise<Value>) => void (held?.value === value && (held = undefined));
  return {
    drop,
    get(): Promise<Value> {
      if (held && now() < held.until) return held.value;
      const value = make();
      held = { value, until: now() + lifeMs };
      value.catch(() => drop(value));
      return value;
    },
  };
}
