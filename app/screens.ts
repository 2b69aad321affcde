// What draws each route. A screen's code is loaded when it is first opened.
import { type FunctionComponent, lazy, type ReactNode } from 'react';
import type { RouteName, ScreenProps } from '@/lib/navigation/routes';

type Loader<Name extends string, Props> = () => Promise<Record<Name, (props: Props) => ReactNode>>;

const screen = <Name extends string, Props = object>(
  load: Loader<NoInfer<Name>, NoInfer<Props>>,
  name: Name,
): FunctionComponent<Props> => lazy(async () => ({ default: (await load())[name] })) as FunctionComponent<Props>;

export const SCREENS: { [Name in RouteName]: FunctionComponent<ScreenProps<Name>> } = {
  // Accounts
  SignIn: screen(() => import('./auth/sign-in-screen'), 'SignInScreen'),
  Register: screen(() => import('./auth/register-screen'), 'RegisterScreen'),
  ForgotPassword: screen(() => import('./auth/password-screens'), 'ForgotPasswordScreen'),
  ResetPassword: screen(() => import('./auth/password-screens'), 'ResetPasswordScreen'),
  CreateWorkspace: screen(() => import('./auth/create-workspace-screen'), 'CreateWorkspaceScreen'),
  Connect: screen(() => import('./auth/connect-screen'), 'ConnectScreen'),
  More: screen(() => import('./more/more-screen'), 'MoreScreen'),
  Team: screen(() => import('./team/team-screen'), 'TeamScreen'),
  Profile: screen(() => import('./profile/profile-screen'), 'ProfileScreen'),
  Workspace: screen(() => import('./profile/workspace-screen'), 'WorkspaceScreen'),
  NotFound: screen(() => import('./navigation/not-found-screen'), 'NotFoundScreen'),

  // Calling
  Dialer: screen(() => import('./dialer/dialer-screen'), 'DialerScreen'),
  Calls: screen(() => import('./calls/calls-screen'), 'CallsScreen'),
  CallDetail: screen(() => import('./calls/call-detail-screen'), 'CallDetailScreen'),
  OwnPhone: screen(() => import('./own-phone/own-phone-screen'), 'OwnPhoneScreen'),
  Audio: screen(() => import('./call/audio-screen'), 'AudioScreen'),

  // Contacts, numbers and the dashboard
  Contacts: screen(() => import('./contacts/contacts-screen'), 'ContactsScreen'),
  ContactNew: screen(() => import('./contacts/contact-form-screen'), 'ContactNewScreen'),
  ContactDetail: screen(() => import('./contacts/contact-detail-screen'), 'ContactDetailScreen'),
  ContactEdit: screen(() => import('./contacts/contact-form-screen'), 'ContactEditScreen'),
  Numbers: screen(() => import('./numbers/numbers-screen'), 'NumbersScreen'),
  BuyNumber: screen(() => import('./numbers/buy-number-screen'), 'BuyNumberScreen'),
  NumberSettings: screen(() => import('./numbers/number-settings-screen'), 'NumberSettingsScreen'),
  DiallingPolicy: screen(() => import('./numbers/dialling-policy-screen'), 'DiallingPolicyScreen'),
  Dashboard: screen(() => import('./dashboard/dashboard-screen'), 'DashboardScreen'),
  AgentActivity: screen(() => import('./dashboard/agent-activity-screen'), 'AgentActivityScreen'),

  // Messages and integrations
  Messages: screen(() => import('./messages/messages-screen'), 'MessagesScreen'),
  NewMessage: screen(() => import('./messages/new-message-screen'), 'NewMessageScreen'),
  Thread: screen(() => import('./messages/thread-screen'), 'ThreadScreen'),
  Integrations: screen(() => import('./integrations/integrations-screen'), 'IntegrationsScreen'),
};
