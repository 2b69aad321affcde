// Every screen, with its URL below /app/, its parameters and who may open it. app/screens.ts says what draws each.
import type { Role } from '@/shared/model';

/** A screen receives these as its props. Those that are not in its path travel in the query string. */
export type RouteParams = {
  SignIn: { invitation?: string; email?: string; sent?: string } | undefined;
  Register: { token?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  CreateWorkspace: undefined;
  Connect: { server?: string; next?: string; token?: string } | undefined;
  More: undefined;
  Team: undefined;
  Profile: undefined;
  Workspace: undefined;
  NotFound: undefined;

  Dialer: { number?: string } | undefined;
  Calls: undefined;
  CallDetail: { id: string };
  OwnPhone: { memberId?: string } | undefined;
  Audio: undefined;

  Contacts: undefined;
  ContactNew: { phone?: string } | undefined;
  ContactDetail: { id: string };
  ContactEdit: { id: string };
  Numbers: undefined;
  BuyNumber: undefined;
  NumberSettings: { id: string };
  Dashboard: undefined;
  AgentActivity: { id: string };
  DiallingPolicy: undefined;

  Messages: undefined;
  NewMessage: { remote?: string } | undefined;
  Thread: { numberId: string; remote: string };
  Integrations: { answer?: string } | undefined;
};

export type RouteName = keyof RouteParams;

export interface Place {
  name: RouteName;
  params?: Record<string, string | undefined>;
}

/** `guest` is for the signed out, and `newcomer` for an account that has no workspace yet. */
export type Audience = 'anyone' | 'guest' | 'newcomer' | 'member' | 'manager' | 'admin';

export interface RouteEntry {
  path: string;
  title: string;
  audience: Audience;
  /** Where Back leads when the screen was opened by its URL. */
  parent?: RouteName;
  /** Marks a list that stands beside its children in a wide window, and says what to do while none is open. */
  prompt?: string;
}

export const ROUTES: Record<RouteName, RouteEntry> = {
  SignIn: { path: 'sign-in', title: 'Sign in', audience: 'guest' },
  Register: { path: 'register', title: 'Create account', audience: 'anyone' },
  ForgotPassword: { path: 'forgot-password', title: 'Forgot password', audience: 'guest' },
  ResetPassword: { path: 'reset', title: 'Reset password', audience: 'anyone' },
  CreateWorkspace: { path: 'create-workspace', title: 'Create workspace', audience: 'newcomer' },
  Connect: { path: 'connect', title: 'Connect the phone app', audience: 'anyone' },
  More: { path: 'more', title: 'More', audience: 'member' },
  Team: { path: 'team', title: 'Team', audience: 'member', parent: 'More' },
  Profile: { path: 'profile', title: 'Profile', audience: 'member', parent: 'More' },
  Workspace: { path: 'workspace', title: 'Workspace', audience: 'admin', parent: 'Profile' },
  NotFound: { path: '*', title: 'Not found', audience: 'anyone' },

  Dialer: { path: 'dialer', title: 'Dialer', audience: 'member' },
  Calls: { path: 'calls', title: 'Calls', audience: 'member', prompt: 'Choose a call to see its details.' },
  CallDetail: { path: 'calls/:id', title: 'Call', audience: 'member', parent: 'Calls' },
  OwnPhone: { path: 'own-phone', title: 'Own phone', audience: 'member', parent: 'Profile' },
  Audio: { path: 'audio', title: 'Audio', audience: 'member', parent: 'Profile' },

  Contacts: {
    path: 'contacts',
    title: 'Contacts',
    audience: 'member',
    prompt: 'Choose a contact to see their history.',
  },
  ContactNew: { path: 'contacts/new', title: 'New contact', audience: 'member', parent: 'Contacts' },
  ContactDetail: { path: 'contacts/:id', title: 'Contact', audience: 'member', parent: 'Contacts' },
  ContactEdit: { path: 'contacts/:id/edit', title: 'Edit contact', audience: 'member', parent: 'ContactDetail' },
  Numbers: {
    path: 'numbers',
    title: 'Numbers',
    audience: 'member',
    parent: 'More',
    prompt: 'Choose a number to see its settings.',
  },
  BuyNumber: { path: 'numbers/buy', title: 'Buy number', audience: 'admin', parent: 'Numbers' },
  NumberSettings: { path: 'numbers/:id', title: 'Number settings', audience: 'member', parent: 'Numbers' },
  Dashboard: { path: 'dashboard', title: 'Dashboard', audience: 'manager', parent: 'More' },
  AgentActivity: { path: 'dashboard/:id', title: 'Agent activity', audience: 'manager', parent: 'Dashboard' },
  DiallingPolicy: { path: 'dialling', title: 'Dialling limits', audience: 'admin', parent: 'Profile' },

  Messages: { path: 'messages', title: 'Messages', audience: 'member', prompt: 'Choose a conversation to read it.' },
  NewMessage: { path: 'messages/new', title: 'New message', audience: 'member', parent: 'Messages' },
  Thread: { path: 'messages/:numberId/:remote', title: 'Conversation', audience: 'member', parent: 'Messages' },
  Integrations: { path: 'integrations', title: 'Integrations', audience: 'admin', parent: 'More' },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
export const TABS: readonly RouteName[] = ['Calls', 'Dialer', 'Messages', 'Contacts', 'More'];

/** A screen's props. */
export type ScreenProps<Name extends RouteName> = [RouteParams[Name]] extends [undefined]
  ? object
  : NonNullable<RouteParams[Name]>;

/** The screen itself, then its parent, and so on. */
export function lineage(name: RouteName): RouteName[] {
  const { parent } = ROUTES[name];
  return parent ? [name, ...lineage(parent)] : [name];
}

export function roleMayOpen(role: Role, name: RouteName): boolean {
  const { audience } = ROUTES[name];
  if (audience === 'admin') return role === 'admin';
  return audience !== 'manager' || role !== 'agent';
}
