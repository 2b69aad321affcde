// The grammar inside SIP header values (RFC 3261 §25). Every reader is one pass, so odd input costs no more than its length.
import { isIPv6 } from 'node:net';

export type Params = Map<string, string>;

/** Splits at a separator that stands outside quotes and angle brackets. */
export function splitList(text: string, separator: ',' | ';'): string[] {
  const parts: string[] = [];
  let start = 0;
  let closer = '';
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (closer === '"' && char === '\\') at++;
    else if (closer) closer = char === closer ? '' : closer;
    else if (char === '"') closer = '"';
    else if (char === '<') closer = '>';
    else if (char === separator) {
      parts.push(text.slice(start, at).trim());
      start = at + 1;
    }
  }
  parts.push(text.slice(start).trim());
  return parts;
}

const unquote = (text: string) => (text.startsWith('"') ? text.slice(1, -1).replace(/\\(.)/g, '$1') : text);
export const quote = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`;

export function readParams(pairs: string[]): Params {
  return new Map(
    pairs.map((pair) => {
      const equals = pair.indexOf('=');
      if (equals < 0) return [pair.toLowerCase(), ''];
      return [pair.slice(0, equals).trim().toLowerCase(), unquote(pair.slice(equals + 1).trim())];
    }),
  );
}

/** Reads `value;name=value;flag`. */
export function readValue(text: string): { value: string; params: Params } {
  const [value = '', ...pairs] = splitList(text, ';');
  return { value, params: readParams(pairs) };
}

/** Reads From, To, Contact, Route and their like, with or without a display name and brackets. */
export function readAddress(text: string): { uri: string; params: Params } {
  const { value, params } = readValue(text);
  return { uri: value.endsWith('>') ? value.slice(value.lastIndexOf('<') + 1, -1).trim() : value, params };
}

export interface HostPort {
  host: string;
  port: number | null;
}

export function readHostPort(text: string): HostPort | null {
  const match = /^(?:\[([\da-f:.]+)\]|([\w.-]+))(?::(\d{1,5}))?$/i.exec(text);
  const host = match?.[1] ?? match?.[2];
  if (!match || !host || (match[1] && !isIPv6(host))) return null;
  const port = match[3] ? Number(match[3]) : null;
  return port === 0 || (port ?? 0) > 65_535 ? null : { host: host.toLowerCase(), port };
}

export const writeHostPort = (host: string, port?: number | null) =>
  `${host.includes(':') ? `[${host}]` : host}${port ? `:${port}` : ''}`;

export interface SipUri extends HostPort {
  secure: boolean;
  /** Everything before the `@`, still escaped. */
  user: string;
  params: Params;
}

export function readUri(text: string): SipUri | null {
  const scheme = /^sips?:/i.exec(text)?.[0];
  if (!scheme) return null;
  const userEnd = text.lastIndexOf('@');
  const [beforeHeaders = ''] = text.slice(Math.max(userEnd + 1, scheme.length)).split('?');
  const [hostPort = '', ...pairs] = beforeHeaders.split(';');
  const place = readHostPort(hostPort);
  const user = userEnd < 0 ? '' : text.slice(scheme.length, userEnd);
  return place && { ...place, secure: scheme.length === 5, user, params: readParams(pairs) };
}

/** Undoes %-escapes into one character per byte, and leaves a stray % alone. */
export const unescapeBytes = (text: string) =>
  text.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

export function readCount(text: string | undefined): number | null {
  return text !== undefined && /^\d{1,10}$/.test(text) ? Number(text) : null;
}
