// SIP messages to and from text. Text is latin1, one character per byte, so whatever we echo goes back unchanged.
import { randomUUID } from 'node:crypto';
import { readAddress, readCount, readHostPort, readValue, splitList, type HostPort, type Params } from './fields';

/** Several times the largest INVITE that carriers send, caller attestation and ISUP included. */
export const MAX_MESSAGE_BYTES = 32_768;
const MAX_HEADER_LINES = 256;

export class Headers {
  constructor(private readonly byName: Map<string, string[]>) {}

  /** Names are given in lower case and in their long form. */
  first(name: string): string | undefined {
    return this.byName.get(name)?.[0];
  }

  lines(name: string): string[] {
    return this.byName.get(name) ?? [];
  }

  /** The items of a comma-separated header, however they were spread over lines. */
  list(name: string): string[] {
    return this.lines(name)
      .flatMap((line) => splitList(line, ','))
      .filter(Boolean);
  }

  has(name: string, token: string): boolean {
    return this.list(name).some((item) => item.toLowerCase() === token);
  }
}

interface Parts {
  headers: Headers;
  body: string;
  callId: string;
  cseq: number;
  /** In a response, the method that it answers. */
  method: string;
  from: string;
  to: string;
  fromTag: string;
  toTag: string;
  via: HostPort & { params: Params };
}

export interface SipRequest extends Parts {
  kind: 'request';
  uri: string;
}

export interface SipResponse extends Parts {
  kind: 'response';
  status: number;
}

export type SipMessage = SipRequest | SipResponse;

const LONG_NAMES = new Map(
  Object.entries({
    c: 'content-type',
    f: 'from',
    i: 'call-id',
    k: 'supported',
    l: 'content-length',
    m: 'contact',
    t: 'to',
    v: 'via',
    x: 'session-expires',
  }),
);

/** Reads the start line and headers, which end before the blank line. */
export function readHead(head: string): { startLine: string; headers: Headers } | null {
  const [startLine = '', ...lines] = head.replace(/\r\n[ \t]/g, ' ').split('\r\n');
  if (lines.length > MAX_HEADER_LINES) return null;
  const byName = new Map<string, string[]>();
  for (const line of lines) {
    const colon = line.indexOf(':');
    if (colon < 1) return null;
    const written = line.slice(0, colon).trimEnd().toLowerCase();
    const name = LONG_NAMES.get(written) ?? written;
    const values = byName.get(name) ?? [];
    // Not trim(), which would take byte 0xA0 from the end of a UTF-8 letter.
    let end = line.length;
    while (line[end - 1] === ' ' || line[end - 1] === '\t') end--;
    values.push(line.slice(colon + 1, end).trimStart());
    byName.set(name, values);
  }
  return { startLine, headers: new Headers(byName) };
}

function readVia(text: string | undefined): Parts['via'] | null {
  const { value, params } = readValue(text ?? '');
  const sentBy = /^SIP\s*\/\s*2\.0\s*\/\s*\w+\s(.+)$/i.exec(value)?.[1];
  const place = sentBy ? readHostPort(sentBy.replace(/\s/g, '')) : null;
  return place && { ...place, params };
}

/** Gives null for anything that could not even be answered. */
export function readMessage(text: string): SipMessage | null {
  const headEnd = text.indexOf('\r\n\r\n');
  const head = headEnd > 0 && text.length <= MAX_MESSAGE_BYTES ? readHead(text.slice(0, headEnd).trimStart()) : null;
  if (!head) return null;
  const { startLine, headers } = head;
  const [callId, from, to] = [headers.first('call-id'), headers.first('from'), headers.first('to')];
  const [, cseq, method] = /^(\d{1,10})\s+([\w.!%*+~-]+)$/.exec(headers.first('cseq') ?? '') ?? [];
  const via = readVia(headers.list('via')[0]);
  const rest = text.slice(headEnd + 4);
  const length = readCount(headers.first('content-length') ?? String(rest.length));
  if (!callId || !from || !to || !method || !via || length === null || length > rest.length) return null;

  const tagOf = (address: string) => readAddress(address).params.get('tag') ?? '';
  const body = rest.slice(0, length);
  const parts = { headers, body, callId, cseq: Number(cseq), method, from, to, via };
  const tags = { fromTag: tagOf(from), toTag: tagOf(to) };
  const status = /^SIP\/2\.0 ([1-6]\d\d)(?: |$)/i.exec(startLine)?.[1];
  if (status) return { kind: 'response', status: Number(status), ...parts, ...tags };
  const [, asked, uri] = /^(\S+) (\S+) SIP\/2\.0$/i.exec(startLine) ?? [];
  return uri && asked === method ? { kind: 'request', uri, ...parts, ...tags } : null;
}

export type Fields = Record<string, string | string[] | undefined>;

/** The part of a message that its sender chooses. A body is always SDP. */
export interface Content {
  fields?: Fields;
  sdp?: string;
}

/** A request before it has a Via. Plain JSON, so that it can be saved. */
export interface Draft extends Content {
  method: string;
  uri: string;
  callId: string;
  from: string;
  to: string;
  cseq: number;
  routes: string[];
}

/** All header text passes through here, so no value can start a line of its own. */
const oneLine = (text: string) => text.replace(/[^\t\x20-\x7e\x80-\xff]/g, ' ');

function write(startLine: string, fields: Fields, sdp = ''): string {
  let text = `${oneLine(startLine)}\r\n`;
  for (const [name, values] of Object.entries(fields)) {
    for (const value of typeof values === 'string' ? [values] : (values ?? [])) {
      text += `${name}: ${oneLine(value)}\r\n`;
    }
  }
  return `${text}${sdp && 'Content-Type: application/sdp\r\n'}Content-Length: ${sdp.length}\r\n\r\n${sdp}`;
}

export function writeRequest(draft: Draft, via: string, contact?: string): string {
  const fields = {
    Via: via,
    'Max-Forwards': '70',
    Route: draft.routes,
    From: draft.from,
    To: draft.to,
    'Call-ID': draft.callId,
    CSeq: `${draft.cseq} ${draft.method}`,
    Contact: contact,
    ...draft.fields,
  };
  return write(`${draft.method} ${draft.uri} SIP/2.0`, fields, draft.sdp);
}

const PHRASES: Record<number, string> = {
  100: 'Trying',
  180: 'Ringing',
  183: 'Session Progress',
  200: 'OK',
  400: 'Bad Request',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  415: 'Unsupported Media Type',
  416: 'Unsupported URI Scheme',
  420: 'Bad Extension',
  422: 'Session Interval Too Small',
  480: 'Temporarily Unavailable',
  481: 'Call/Transaction Does Not Exist',
  482: 'Loop Detected',
  486: 'Busy Here',
  487: 'Request Terminated',
  488: 'Not Acceptable Here',
  491: 'Request Pending',
  500: 'Server Internal Error',
  503: 'Service Unavailable',
  603: 'Decline',
};

export const writeResponse = (status: number, fields: Fields, sdp?: string) =>
  write(`SIP/2.0 ${status} ${PHRASES[status] ?? 'Refused'}`, fields, sdp);

/** 122 random bits, for a Call-ID, tag or branch that nobody can guess. */
export const newToken = () => randomUUID().replaceAll('-', '');

export const CAPABILITIES = {
  Allow: 'INVITE, ACK, CANCEL, BYE, OPTIONS, PRACK, UPDATE, INFO',
  Supported: '100rel, timer',
};
