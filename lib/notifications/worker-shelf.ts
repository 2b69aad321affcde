// Values that pages and the service worker leave for each other, since a worker can't read a page's storage.
import type { RingAnswer } from './browser-notices';

interface Shelf {
  /** Lets the worker decline a call while no page is open. */
  token: string;
  /** Accept was pressed while no page was open. */
  answer: RingAnswer;
}

export const SHELF_CACHE = 'notification-shelf';
const urlOf = (name: keyof Shelf) => `/app/shelf/${name}`;

export async function putOnShelf<Name extends keyof Shelf>(name: Name, value: Shelf[Name]): Promise<void> {
  await (await caches.open(SHELF_CACHE)).put(urlOf(name), new Response(JSON.stringify(value)));
}

export async function readShelf<Name extends keyof Shelf>(name: Name): Promise<Shelf[Name] | undefined> {
  return (await (await caches.open(SHELF_CACHE)).match(urlOf(name)))?.json();
}

export async function takeFromShelf<Name extends keyof Shelf>(name: Name): Promise<Shelf[Name] | undefined> {
  const value = await readShelf(name);
  await (await caches.open(SHELF_CACHE)).delete(urlOf(name));
  return value;
}

export const clearShelf = (): Promise<boolean> => caches.delete(SHELF_CACHE);
