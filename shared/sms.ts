// How a text is cut into SMS segments. The composer's counter and the carrier link both use this.

export const MAX_CHARACTERS = 1600;
export const MAX_SEGMENTS = 10;

/** The default alphabet of 3GPP TS 23.038 section 6.2.1, in code order. */
export const GSM_ALPHABET =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞ\x1bÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
export const GSM_ESCAPE = 0x1b;
/** These follow an escape, and so take two places. */
export const GSM_EXTENSION = new Map(
  Object.entries({ '\f': 10, '^': 20, '{': 40, '}': 41, '\\': 47, '[': 60, '~': 61, ']': 62, '|': 64, '€': 101 }),
);

const septets = new Map([...GSM_ALPHABET].map((letter, code) => [letter, [code]]));
septets.delete(GSM_ALPHABET.charAt(GSM_ESCAPE));
for (const [letter, code] of GSM_EXTENSION) septets.set(letter, [GSM_ESCAPE, code]);

/** Undefined for a character that GSM-7 lacks. */
export const septetsOf = (character: string) => septets.get(character);

// A flag, or a character with its accents, skin tone, tags and joined emoji. Hermes has no Intl.Segmenter.
// The bound keeps the longest match within one segment.
const SYMBOL =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\u20e3\ufe0e\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]){0,15}/gu;

export type Alphabet = 'gsm' | 'unicode';

const ROOM = { gsm: { alone: 160, split: 153 }, unicode: { alone: 70, split: 67 } };

export interface SplitText {
  alphabet: Alphabet;
  segments: string[];
  /** Places left in the last segment. */
  left: number;
}

export function splitText(body: string): SplitText {
  const symbols = body.match(SYMBOL) ?? [];
  const alphabet = symbols.every(septetsOf) ? 'gsm' : 'unicode';
  const widthOf = (symbol: string) => ((alphabet === 'gsm' && septetsOf(symbol)) || symbol).length;
  const { alone, split } = ROOM[alphabet];
  const room = symbols.reduce((sum, symbol) => sum + widthOf(symbol), 0) <= alone ? alone : split;
  const segments: string[] = [];
  let current = '';
  let left = room;
  for (const symbol of symbols) {
    if (widthOf(symbol) > left) {
      segments.push(current);
      [current, left] = ['', room];
    }
    current += symbol;
    left -= widthOf(symbol);
  }
  return { alphabet, segments: current ? [...segments, current] : segments, left };
}

/** A draft as it is sent. A pasted "e" plus accent would otherwise turn the whole text into Unicode. */
export const tidyText = (typed: string): string => typed.normalize('NFC').replace(/\r\n/g, '\n').trim();

/** Why this tidied text can't be sent, or null. */
export function textProblem(body: string): string | null {
  if (!body) return 'Write a message first.';
  if (body.length > MAX_CHARACTERS) return 'A message holds at most 1,600 characters.';
  const { length } = splitText(body).segments;
  return length > MAX_SEGMENTS ? `This needs ${length} segments, and a message has at most ${MAX_SEGMENTS}.` : null;
}
