// A phone's side of calls: it vibrates while one rings.
import { Vibration } from 'react-native';
import type { SystemCalls } from './system-calls-contract';

const RING_PATTERN = [0, 500, 300, 500, 1500];
const nothing = () => undefined;

export const systemCalls: SystemCalls = {
  start: () => Vibration.cancel,
  reportIncoming: () => Vibration.vibrate(RING_PATTERN, true),
  reportOutgoing: nothing,
  reportAccepted: Vibration.cancel,
  reportConnected: nothing,
  reportControls: nothing,
  reportEnded: Vibration.cancel,
  setSpeaker: nothing,
  enableSound: nothing,
};
