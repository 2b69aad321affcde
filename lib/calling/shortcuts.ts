// The website's keyboard: shortcuts for a call, and digits that dial from anywhere.
import { navigate, usePlace } from '@/lib/navigation/navigate';
import { accept, decline, hangUp, sendDigits, setHeld, setMuted } from './call-actions';
import { pressDialKey } from './dialer-store';
import { type AppCall, foremost, isSettled, takesDigits, useCalling } from './store';

export const SHORTCUTS: { keys: string; does: string }[] = [
  { keys: 'Alt + A', does: 'Accept' },
  { keys: 'Alt + X', does: 'Decline or hang up' },
  { keys: 'Alt + M', does: 'Mute or unmute' },
  { keys: 'Alt + H', does: 'Hold or resume' },
  { keys: 'Alt + N', does: 'Open the dialer' },
  { keys: '0 to 9', does: 'Dial, or send keys during a call' },
];

/** Null where the key means nothing just now, and is left to the browser. */
function shortcutFor(code: string, call: AppCall | undefined): (() => void) | null {
  if (code === 'KeyN') return () => navigate('Dialer');
  if (!call) return null;
  const { live, role, muted, held } = call;
  const shortcuts: Record<string, (() => void) | false> = {
    KeyA: role === 'ringing' && (() => accept(live.id)),
    KeyX: role !== 'elsewhere' && (() => (role === 'ringing' ? decline : hangUp)(live.id)),
    KeyM: role === 'here' && (() => setMuted(live.id, !muted)),
    KeyH: isSettled(live) && (() => setHeld(live.id, !held)),
  };
  return shortcuts[code] || null;
}

function digitFor(key: string, call: AppCall | undefined): (() => void) | null {
  if (call) return /^[\d*#]$/.test(key) && takesDigits(call.live) ? () => sendDigits(call.live.id, key) : null;
  return /^[\d+]$/.test(key) && usePlace.getState().place?.name === 'Dialer' ? () => pressDialKey(key, true) : null;
}

function onKey(event: KeyboardEvent): void {
  if (event.ctrlKey || event.metaKey || event.repeat) return;
  const call = foremost(useCalling.getState());
  const typing = event.target instanceof HTMLElement && event.target.matches('input, textarea');
  // On a Mac, Option with a letter writes an accent, which someone who is typing means.
  const writes = typing && (!event.altKey || !/^[a-z]$/i.test(event.key));
  const step = writes ? null : event.altKey ? shortcutFor(event.code, call) : digitFor(event.key, call);
  if (!step) return;
  event.preventDefault();
  step();
}

export function watchShortcuts(): () => void {
  // Text fields keep key events from bubbling.
  addEventListener('keydown', onKey, true);
  return () => removeEventListener('keydown', onKey, true);
}

/** Asks the browser to open `tel:` links in the dialer. Safari and insecure origins can't. */
export const claimTelLinks: (() => void) | null =
  'registerProtocolHandler' in navigator
    ? () => navigator.registerProtocolHandler('tel', '/app/dialer?number=%s')
    : null;
