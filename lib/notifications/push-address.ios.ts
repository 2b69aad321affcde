// An iPhone is rung through its VoIP token, and told of everything else through its alert token.
import { getVoIPPushToken } from 'expo-callkit-telecom';
import type { PushAddress } from './push-contract';

export function pushAddress(alertToken: string | null): PushAddress | null {
  const voipToken = getVoIPPushToken()?.token ?? null;
  return voipToken || alertToken ? { service: 'apns', voipToken, alertToken } : null;
}
