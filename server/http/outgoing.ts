// Requests to addresses that users chose. They are checked at each connection, after DNS, and follow no redirect.
import axios, { isAxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const WITHIN_MS = 10_000;
const MAX_ANSWER_BYTES = 64 * 1024;

export interface Reach {
  allowPrivate: boolean;
  /** Replaces the system's certificate authorities. */
  ca?: string;
}

export class PrivateAddressError extends Error {}

export type Post = (url: string, body: string | Buffer, headers: object) => Promise<{ status: number; text: string }>;

/** The function that it gives rejects, with words fit to show, only when no answer came. */
export function poster({ allowPrivate, ca }: Reach): Post {
  const options = { allowPrivateIPAddress: allowPrivate, ca };
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
    // A proxy would resolve the name itself, out of the agents' sight.
    proxy: false,
    maxRedirects: 0,
    responseType: 'stream',
    validateStatus: null,
    headers: { 'user-agent': 'cloud-phone' },
  });
  return async (url, body, headers) => {
    const signal = AbortSignal.timeout(WITHIN_MS);
    try {
      const { status, data } = await client.post<AsyncIterable<Buffer>>(url, Buffer.from(body), { headers, signal });
      let text = '';
      for await (const chunk of data) if ((text += chunk).length > MAX_ANSWER_BYTES) break;
      return { status, text };
    } catch (error) {
      // Axios's error holds the request's headers, tokens included, so it goes no further.
      const { message } = error as Error;
      if (/is not allowed\. Because/.test(message)) throw new PrivateAddressError('It leads to a private address.');
      if (signal.aborted) throw new Error(`It did not answer within ${WITHIN_MS / 1000} seconds.`);
      throw new Error(`It could not be reached (${(isAxiosError(error) && error.code) || message}).`);
    }
  };
}
