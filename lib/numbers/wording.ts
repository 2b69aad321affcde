// How a number's kind, state and routing are worded.
import type { Tone } from '@/constants/theme';
import type { AvailableNumber, ForwardMode, NumberState, NumberType, RingStrategy } from '@/shared/model';

export const TYPE_LOOKS: Record<NumberType, { label: string; tone: Tone }> = {
  local: { label: 'Local', tone: 'primary' },
  tollfree: { label: 'Toll-free', tone: 'warning' },
};

export const STATE_LOOKS: Record<NumberState, { label: string; tone: Tone }> = {
  provisioning: { label: 'Provisioning', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  releasing: { label: 'Releasing', tone: 'warning' },
  released: { label: 'Released', tone: 'neutral' },
};

export const STRATEGY_WORDS: Record<RingStrategy, { label: string; hint: string }> = {
  simultaneous: { label: 'Simultaneous', hint: 'Everyone who is available rings at once.' },
  round_robin: { label: 'Round-robin', hint: 'Members ring in turn, for 20 seconds each.' },
};

export const MODE_WORDS: Record<ForwardMode, { label: string; hint: string }> = {
  app: { label: 'App only', hint: 'Calls ring in the app only.' },
  app_then_phone: { label: 'App, then phone', hint: 'The app rings for 20 seconds, then the member’s own phone.' },
  phone: { label: 'Phone only', hint: 'Calls go straight to the member’s own phone, which needs no internet.' },
};

export const capabilitiesOf = ({ voice, sms }: AvailableNumber): string =>
  voice && sms ? 'Voice and SMS' : voice ? 'Voice only' : 'SMS only';

/** The choices of a `Segments` or `Chips`, in the table's order. */
export const optionsOf = <Value extends string>(words: Record<Value, { label: string }>) =>
  (Object.keys(words) as Value[]).map((value) => ({ value, label: words[value].label }));
