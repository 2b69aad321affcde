// How roles and statuses are worded and coloured on every screen.
import type { MemberStatus, Role } from '@/shared/model';
import type { Tone } from './theme';

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', manager: 'Manager', agent: 'Agent' };

export const STATUS_LOOKS: Record<MemberStatus, { label: string; tone: Tone }> = {
  available: { label: 'Available', tone: 'success' },
  on_call: { label: 'On call', tone: 'danger' },
  away: { label: 'Away', tone: 'warning' },
  offline: { label: 'Offline', tone: 'neutral' },
};
