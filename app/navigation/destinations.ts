// The places that the tabs, the rail and More lead to.
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useMe } from '@/hooks/use-workspace';
import { useUnreadThreads } from '@/lib/messages/unread';
import { roleMayOpen, type RouteName, ROUTES } from '@/lib/navigation/routes';

const LOOKS = {
  Calls: { icon: 'history', tone: 'primary', summary: 'Recent and missed calls' },
  Dialer: { icon: 'dialpad', tone: 'primary', summary: 'Place a call' },
  Messages: { icon: 'chat', tone: 'primary', summary: 'Texts on your numbers' },
  Contacts: { icon: 'contacts', tone: 'primary', summary: 'Customers and their history' },
  More: { icon: 'more-horiz', tone: 'neutral', summary: 'Everything else' },
  Dashboard: { icon: 'bar-chart', tone: 'violet', summary: 'Who is on a call, and today’s figures' },
  Numbers: { icon: 'tag', tone: 'primary', summary: 'Business numbers and who they ring' },
  Team: { icon: 'group', tone: 'success', summary: 'Members and their roles' },
  Integrations: { icon: 'extension', tone: 'warning', summary: 'Connectors and webhooks' },
} satisfies Partial<Record<RouteName, { icon: IconName; tone: Tone; summary: string }>>;

export const DAILY = ['Calls', 'Dialer', 'Messages', 'Contacts'] as const;
export const OFFICE = ['Dashboard', 'Numbers', 'Team', 'Integrations'] as const;

export const iconOf = (name: RouteName): IconName => (name in LOOKS ? LOOKS[name as keyof typeof LOOKS].icon : 'info');

/** Those of `names` that the member's role may open. */
export function useDestinations(names: readonly (keyof typeof LOOKS)[]) {
  const { role } = useMe();
  const unread = useUnreadThreads();
  return names
    .filter((name) => roleMayOpen(role, name))
    .map((name) => ({ name, title: ROUTES[name].title, count: name === 'Messages' ? unread : 0, ...LOOKS[name] }));
}
