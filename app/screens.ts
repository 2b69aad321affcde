// What draws each route. A screen's code is loaded when it is first opened.
import { type ComponentType, lazy } from 'react';
import type { RouteName, ScreenProps } from '@/lib/navigation/routes';

const screen = <Name extends string, Props>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
) => lazy(async () => ({ default: (await load())[name] }));

export const SCREENS: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> } = {
  // Accounts
  NotFound: screen(() => import('./navigation/not-found-screen'), 'NotFoundScreen'),

  // Calling
  Dialer: screen(() => import('./dialer/dialer-screen'), 'DialerScreen'),
  Calls: screen(() => import('./calls/calls-screen'), 'CallsScreen'),
  CallDetail: screen(() => import('./calls/call-detail-screen'), 'CallDetailScreen'),
  OwnPhone: screen(() => import('./own-phone/own-phone-screen'), 'OwnPhoneScreen'),
  Audio: screen(() => import('./call/audio-screen'), 'AudioScreen'),

  // Contacts, numbers and the dashboard

  // Messages and integrations
  Messages: screen(() => import('./messages/messages-screen'), 'MessagesScreen'),
  NewMessage: screen(() => import('./messages/new-message-screen'), 'NewMessageScreen'),
  Thread: screen(() => import('./messages/thread-screen'), 'ThreadScreen'),
  Integrations: screen(() => import('./integrations/integrations-screen'), 'IntegrationsScreen'),
};
