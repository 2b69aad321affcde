// Texts that the server has not taken yet. Each is stored under its own key, so tabs never overwrite each other's.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { api } from '../api/api';
import { ApiError, isPassing, messageOf } from '../api/api-error';
import { refresh } from '../api/query-client';
import { flashError } from '../flash';
import { useSession } from '../session/store';
import { after } from '../timers/after';

export interface ThreadKey {
  numberId: string;
  remote: string;
}

export interface Outgoing extends ThreadKey {
  /** The server sends each key once, however often it is asked. */
  key: string;
  memberId: string;
  body: string;
  createdAt: string;
  /** Why the server refused it. */
  error?: string;
  /** Taken by the server, and shown from here only until the lists have it. */
  taken?: boolean;
}

const PREFIX = 'outbox:';
const TRY_AGAIN_MS = 5000;
const TAKEN_KEPT_MS = 60_000;
const TEXT_FIELDS = ['key', 'memberId', 'numberId', 'remote', 'body', 'createdAt'] as const;

/** Oldest first. */
export const useOutbox = create<{ texts: Outgoing[] }>(() => ({ texts: [] }));

const myId = () => useSession.getState().session?.member?.id;
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));

function show(key: string, text?: Outgoing): void {
  useOutbox.setState(({ texts }) => ({
    texts: [...texts.filter((other) => other.key !== key), ...(text ? [text] : [])].sort((a, b) =>
      a.createdAt.localeCompare(b.createdAt),
    ),
  }));
}

async function keep(text: Outgoing): Promise<void> {
  show(text.key, text);
  await AsyncStorage.setItem(PREFIX + text.key, JSON.stringify(text)).catch(() =>
    flashError('This device could not save the text. Keep the app open until it is sent.'),
  );
}

export async function discard({ key }: Outgoing): Promise<void> {
  show(key);
  await AsyncStorage.removeItem(PREFIX + key);
}

/** False when the server should be asked again later. */
async function handOver(text: Outgoing): Promise<boolean> {
  const { numberId, remote, body, key, memberId } = text;
  const answer = await api('POST /messages', { body: { numberId, remote, body, key } }).catch((error: unknown) => ({
    refusal: error,
  }));
  if (memberId !== myId()) return true;
  if ('refusal' in answer) {
    const { refusal } = answer;
    if (isPassing(refusal) || (refusal instanceof ApiError && refusal.code === 'rate_limited')) return false;
    await keep({ ...text, error: messageOf(refusal) });
    return true;
  }
  show(key, { ...text, createdAt: answer.createdAt, taken: true });
  after(TAKEN_KEPT_MS, () => show(key));
  void refresh('/messages', '/threads');
  await AsyncStorage.removeItem(PREFIX + key);
  return true;
}

let flushing = false;
let cancelRetry = () => {};

/** Sends one at a time, so that texts arrive in the order in which they were written. */
export async function flushOutbox(): Promise<void> {
  if (flushing) return;
  flushing = true;
  cancelRetry();
  const next = () => useOutbox.getState().texts.find((text) => !text.error && !text.taken && text.memberId === myId());
  try {
    for (let text = next(); text; text = next()) {
      if (!(await handOver(text))) return void (cancelRetry = after(TRY_AGAIN_MS, flushOutbox));
    }
  } finally {
    flushing = false;
  }
}

export async function requeue(text: Outgoing): Promise<void> {
  await keep({ ...text, error: undefined });
  await flushOutbox();
}

export function queueText({ numberId, remote }: ThreadKey, memberId: string, body: string): void {
  void requeue({ key: randomUUID(), memberId, numberId, remote, body, createdAt: new Date().toISOString() });
}

function readStored(json: string | null): Outgoing | undefined {
  try {
    const text = JSON.parse(json ?? '');
    return TEXT_FIELDS.every((field) => typeof text[field] === 'string') ? text : undefined;
  } catch (error) {
    console.warn('A stored text could not be read', error);
    return undefined;
  }
}

/** Takes up what an earlier run, or another tab, left unsent. */
export async function restoreOutbox(): Promise<void> {
  for (const [, json] of await AsyncStorage.multiGet(await storedKeys())) {
    const text = readStored(json);
    if (text && !useOutbox.getState().texts.some(({ key }) => key === text.key)) show(text.key, text);
  }
  await flushOutbox();
}

export async function clearOutbox(): Promise<void> {
  useOutbox.setState({ texts: [] });
  await AsyncStorage.multiRemove(await storedKeys());
}
