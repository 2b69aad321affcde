// Starts calls. None of these throws: each shows its own failure.
import { api } from '@/lib/api/api';
import { ApiError } from '@/lib/api/api-error';
import { queryClient } from '@/lib/api/query-client';
import { colleagueOf } from '@/lib/call-log/call-wording';
import { putWrapUpAway } from '@/lib/call-log/wrap-up';
import { clientId, request, useConnection } from '@/lib/events/socket';
import { flashError } from '@/lib/flash';
import { useSession } from '@/lib/session/store';
import type { Reply } from '@/shared/api';
import type { Call, LegKind, PhoneNumber } from '@/shared/model';
import { emergencyNumber, isE164, mostLocalNumber, readNumber, showNumber } from '@/shared/phone';
import { hangUp, withMicrophone } from './call-actions';
import { receiveView } from './call-events';
import { takeDraft } from './draft';
import { adoptLink, trackedCall } from './live-calls';
import { ownDialler } from './own-dialler';
import { useCalling } from './store';

type Ask = (from: { clientId: string; draftId?: string }) => Promise<{ id: string }>;

export const callerIdsOf = (numbers: PhoneNumber[], memberId: string | undefined): PhoneNumber[] =>
  numbers.filter(({ state, voice, assignees }) => state === 'active' && voice && assignees.includes(memberId ?? ''));

const homeCountry = () => useSession.getState().session?.workspace?.defaultCountry ?? '';
const me = () => useSession.getState().session?.member;

/** The workspace's own emergency numbers count whichever country the dialer is set to. */
export const emergencyIn = (typed: string, country: string): string | null =>
  emergencyNumber(typed, country) ?? emergencyNumber(typed, homeCountry());

async function myCallerIds(): Promise<PhoneNumber[]> {
  const numbers = await queryClient.ensureQueryData({
    queryKey: ['GET /numbers', {}],
    queryFn: () => api('GET /numbers'),
  });
  return callerIdsOf(numbers.items, me()?.id);
}

function isFree(): boolean {
  const { calls, placing } = useCalling.getState();
  const onCall = calls.some((call) => call.role === 'here');
  if (onCall) flashError('You are already on a call. Hang up first.');
  return !onCall && !placing;
}

/** Shows the call as on its way until the server's first view of it has come. Rejects if it is refused. */
async function showPlacing(title: string, start: (cancelled: () => boolean) => Promise<string | null>): Promise<void> {
  let cancelled = false;
  const placing = {
    title,
    cancel() {
      cancelled = true;
      useCalling.setState({ placing: null });
    },
  };
  putWrapUpAway();
  useCalling.setState({ placing, ended: null, blocked: null, expanded: true });
  try {
    const id = await start(() => cancelled);
    if (id === null) return;
    // The answer can outrun the view, when it came over HTTP or from another server.
    if (!trackedCall(id)) (await api('GET /calls/live')).items.forEach(receiveView);
    if (cancelled) hangUp(id);
  } finally {
    if (useCalling.getState().placing === placing) useCalling.setState({ placing: null });
  }
}

async function startInApp(title: string, ask: Ask): Promise<void> {
  if (!isFree()) return;
  const draft = takeDraft();
  let letGo = () => draft.link.close();
  try {
    await showPlacing(title, async (cancelled) => {
      const draftId = (await draft.id) ?? undefined;
      if (cancelled()) return null;
      const asked = ask({ clientId: clientId(), draftId });
      if (draftId) letGo = adoptLink(draftId, draft.link);
      return (await asked).id;
    });
  } finally {
    letGo();
  }
}

function callInApp(title: string, ask: Ask, viaOwnPhone: (() => void) | null = null): Promise<void> {
  const retry = () => void callInApp(title, ask, viaOwnPhone);
  return withMicrophone(
    () => startInApp(title, ask).catch((error: unknown) => flashError(error, retry)),
    (problem) => useCalling.setState({ blocked: { problem, retry, viaOwnPhone } }),
  );
}

async function callEmergency(digits: string): Promise<void> {
  const tellAdmins = (outcome: 'own_dialler' | 'refused') =>
    api('POST /calls/emergency', { body: { digits, outcome } }).catch((error: unknown) =>
      console.warn('The Admins could not be told of an emergency call.', error),
    );
  const sayUseAPhone = () => useCalling.setState({ emergency: digits });
  const refuse = () => {
    sayUseAPhone();
    void tellAdmins('refused');
  };
  if (ownDialler) return ownDialler(digits).then(() => void tellAdmins('own_dialler'), refuse);

  // Only what is already known is used, since nothing may keep the member waiting.
  const carried = queryClient.getQueryData<Reply<'GET /server'>>(['GET /server', {}])?.emergencyCountries ?? [];
  const numbers = queryClient.getQueryData<Reply<'GET /numbers'>>(['GET /numbers', {}])?.items ?? [];
  const line = callerIdsOf(numbers, me()?.id).find(
    ({ country }) => carried.includes(country) && emergencyNumber(digits, country),
  );
  if (!line || !useConnection.getState().online) return refuse();
  const ask: Ask = (from) => request('POST /calls', { body: { ...from, numberId: line.id, remote: digits } });
  return withMicrophone(() => startInApp(digits, ask).catch(sayUseAPhone), refuse);
}

export interface CallRequest {
  /** As typed or stored. */
  remote: string;
  /** The caller ID. Left out, it is the member's number that looks most local. */
  numberId?: string | null;
  /** `phone` rings the member's own phone first. */
  leg?: LegKind;
  /** Whose local form `remote` may be in. Left out, it is the workspace's. */
  country?: string;
  /** Shown until the server has named the other party. */
  name?: string | null;
  /** The server has taken the call. */
  onPlaced?: () => void;
}

export async function placeCall(call: CallRequest): Promise<void> {
  const country = call.country ?? homeCountry();
  const emergency = emergencyIn(call.remote, country);
  if (emergency) return callEmergency(emergency);
  const read = readNumber(call.remote, country);
  if ('problem' in read) return flashError(read.problem);
  if (!useConnection.getState().online) return flashError('You are offline. Calls can be made once you are back.');

  try {
    const callerIds = await myCallerIds();
    const line = callerIds.find(({ id }) => id === call.numberId) ?? mostLocalNumber(callerIds, read.e164);
    if (!line) throw new ApiError(403, 'no_number', 'You have no number to call from. An Admin can assign you one.');
    const title = call.name ?? showNumber(read.e164);
    const body = { numberId: line.id, remote: read.e164 };
    const placed = <Placed>(answer: Placed) => {
      call.onPlaced?.();
      return answer;
    };
    if (call.leg !== 'phone') {
      const viaOwnPhone = me()?.forwardPhone ? () => void placeCall({ ...call, leg: 'phone' }) : null;
      return await callInApp(
        title,
        (from) => request('POST /calls', { body: { ...body, ...from } }).then(placed),
        viaOwnPhone,
      );
    }
    // Over HTTP, since the socket repeats what goes unanswered and only a draft makes that harmless.
    if (isFree())
      await showPlacing(title, async () => placed(await api('POST /calls', { body: { ...body, leg: 'phone' } })).id);
  } catch (error) {
    flashError(error, () => void placeCall(call));
  }
}

export const callColleague = (memberId: string, name = 'Colleague'): Promise<void> =>
  callInApp(name, (from) => request('POST /calls/colleague', { body: { ...from, memberId } }));

/** A withheld number or a short code can't be called, nor can a call that other colleagues had between them. */
export const canCallBack = ({ remote, memberId, colleagueId, endedAt }: Call, meId: string): boolean =>
  endedAt !== null && (colleagueId ? [memberId, colleagueId].includes(meId) : isE164(remote ?? ''));

/** From the business number that the call was on, if that is still one of the member's. */
export function callBack(call: Call, meId: string, name = call.contactName ?? undefined): void {
  const colleagueId = colleagueOf(call, meId);
  if (colleagueId) void callColleague(colleagueId, name);
  else if (call.remote) void placeCall({ remote: call.remote, numberId: call.numberId, name });
}

export const recordGreeting = (numberId: string): Promise<void> =>
  callInApp('Voicemail greeting', (from) => request('POST /calls/greeting', { body: { ...from, numberId } }));

export const startAudioTest = (): Promise<void> =>
  callInApp('Audio test', (from) => request('POST /calls/echo', { body: from }));
