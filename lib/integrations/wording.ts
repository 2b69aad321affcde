// How integrations and their events are named on screen.
import type { Tone } from '@/constants/theme';
import type { Integration, IntegrationEvent } from '@/shared/model';

export const EVENT_LABELS: Record<IntegrationEvent, string> = {
  'call.completed': 'Call completed',
  'call.missed': 'Call missed',
  'call.voicemail': 'Voicemail',
  'call.failed': 'Call failed',
  'message.received': 'Text received',
  'message.sent': 'Text sent',
  'message.delivered': 'Text delivered',
  'message.failed': 'Text failed',
};

export function standingOf({ connected, lastError }: Integration): { label: string; tone: Tone } {
  if (!connected) return { label: 'Disconnected', tone: 'neutral' };
  return lastError ? { label: 'Failing', tone: 'danger' } : { label: 'Connected', tone: 'success' };
}
