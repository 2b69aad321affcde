// The effects of a flow that need the database or the disk. None lies on the way from Accept to audio.
import { rm } from 'node:fs/promises';
import { readNumber } from '@/shared/phone';
import { audioFile } from './audio-files';
import type { FeedSubject } from './call-feed';
import type { Effect, FlowEvent } from './flow/events';
import { changeMember, tryPin } from './member-phone';
import type { CallServices } from './services';

type ErrandName =
  'check_pin' | 'vet_number' | 'set_status' | 'mark_heard' | 'phone_verified' | 'greeting_recorded' | 'discard_audio';
export type Errand = Extract<Effect, { type: ErrandName }>;

/** Gives the event that answers the errand, if the flow waits for one. */
export async function runErrand(
  services: CallServices,
  { id, workspaceId, number }: FeedSubject,
  errand: Errand,
): Promise<FlowEvent | void> {
  const { callLog, settings } = services;
  switch (errand.type) {
    case 'check_pin': {
      const verdict = await tryPin(services, workspaceId, errand.memberId, errand.pin);
      if (verdict !== 'right') return { type: 'pin_checked', result: { right: false, locked: verdict === 'locked' } };
      const numberIds = number ? [number.id] : [];
      const [lastMissed, messages] = await Promise.all([
        callLog.lastMissed(workspaceId, numberIds),
        callLog.newVoicemail(workspaceId, numberIds),
      ]);
      return { type: 'pin_checked', result: { right: true, lastMissed, messages } };
    }
    case 'vet_number': {
      const read = readNumber(errand.digits, number?.country ?? '');
      const allowed =
        'e164' in read && read.e164 !== number?.e164 && !services.gate.checkDestination(workspaceId, read.e164);
      const free = allowed && (await services.reservations.take(errand.memberId, id));
      return { type: 'number_vetted', remote: free ? read.e164 : null };
    }
    case 'set_status':
      return changeMember(services, workspaceId, errand.memberId, { status: errand.status });
    case 'phone_verified':
      return changeMember(services, workspaceId, errand.memberId, { forwardPhone: errand.e164 });
    case 'mark_heard':
      return callLog.markHeard(errand.callId, errand.memberId);
    case 'greeting_recorded':
      return number ? services.setGreeting(number.id, id) : undefined;
    case 'discard_audio':
      return rm(audioFile(settings.RECORDINGS_DIR, errand.kind, id), { force: true });
  }
}
