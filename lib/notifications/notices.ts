// Tells the member of missed calls and voicemail while the app is open, and an Admin of emergency calls.
import { onEvent } from '@/lib/events/socket';
import { useSession } from '@/lib/session/store';
import type { Call } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { callTag, type PushNotice } from '@/shared/push';
import { NO_NOTICES, useNotices } from './notice-store';
import { openPath } from './open-path';
import { push } from './push';

function tellMissed(call: Call): void {
  const wanted = useSession.getState().session?.member?.notifications;
  const voicemail = call.state === 'voicemail';
  if (!(voicemail ? wanted?.voicemail : wanted?.missedCalls)) return;
  const missed: PushNotice = {
    type: voicemail ? 'voicemail' : 'missed_call',
    title: voicemail ? 'Voicemail' : 'Missed call',
    body: call.colleagueId ? 'a colleague' : (call.contactName ?? showNumber(call.remote)),
    path: `/app/calls/${call.id}`,
    tag: callTag(call.id),
  };
  useNotices.setState({ missed });
  push.show({ ...missed, body: `From ${missed.body}` });
}

/** Runs for the signed-in member until the returned function is called. */
export function startNotifications(): () => void {
  const stops = [
    push.start(openPath),
    onEvent('call.missed', ({ call }) => tellMissed(call)),
    onEvent('call.state', ({ call }) => {
      const dealtWith = call.returnedBy !== null || call.voicemailHeardBy !== null;
      if (dealtWith && useNotices.getState().missed?.tag === callTag(call.id)) useNotices.setState({ missed: null });
    }),
    onEvent('emergency', ({ text }) => useNotices.setState({ emergency: text })),
  ];
  return () => {
    for (const stop of stops) stop();
    useNotices.setState(NO_NOTICES);
  };
}
