// Admins are told of every emergency number that a member dials, however the call is carried.
import type { Actor } from '../http/handlers';
import type { Platform } from '../platform';

export type EmergencyOutcome = 'trunk' | 'own_dialler' | 'refused';

const OUTCOMES: Record<EmergencyOutcome, string> = {
  trunk: 'The call was sent to the carrier.',
  own_dialler: "The call was handed to their mobile phone's own dialler.",
  refused: 'The call could not be carried, and they were told to use a phone. Check on them.',
};

export function reportEmergency(
  { events, mail, log, clock }: Platform,
  { member, office }: Actor,
  digits: string,
  outcome: EmergencyOutcome,
): void {
  const text = `${member.name} dialled the emergency number ${digits}. ${OUTCOMES[outcome]}`;
  log.warn({ memberId: member.id, digits, outcome }, 'An emergency number was dialled');
  events.emit(office.workspace.id, { to: 'admins' }, { type: 'emergency', text });
  if (!mail.configured) return;
  for (const admin of office.members.values()) {
    if (admin.role !== 'admin') continue;
    mail
      .send({
        to: admin.email,
        subject: 'An emergency number was dialled',
        text: `${text}\n\nTime: ${new Date(clock.now()).toISOString()}\n`,
      })
      .catch((error: unknown) => log.error({ err: error }, 'An Admin could not be mailed about an emergency call'));
  }
}
