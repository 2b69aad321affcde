// How deal stages are worded and coloured.
import type { Tone } from '@/constants/theme';
import type { Stage } from '@/shared/model';

export const STAGE_LOOKS: Record<Stage, { label: string; tone: Tone }> = {
  lead: { label: 'Lead', tone: 'primary' },
  qualified: { label: 'Qualified', tone: 'violet' },
  customer: { label: 'Customer', tone: 'success' },
  lost: { label: 'Lost', tone: 'neutral' },
};
