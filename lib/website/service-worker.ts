// Serves the website's own files from a cache, so that it opens at once and offline. It never touches the API.
import '../notifications/worker';

/** Filled in by scripts/build-website.ts. */
declare const BUILD: { id: string; files: string[] };

// The app is compiled against the DOM's types, which lack a worker's.
interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const PREFIX = 'website-';
const CACHE = PREFIX + BUILD.id;
/** A tab that is still on an earlier version, perhaps in a call, goes on loading its screens from that one's cache. */
const EARLIER_VERSIONS_KEPT = 2;

async function install(): Promise<void> {
  await (await caches.open(CACHE)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  const earlier = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(earlier.slice(0, -EARLIER_VERSIONS_KEPT).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request: Request): Promise<Response> {
  const wanted = request.mode === 'navigate' ? '/app/index.html' : request;
  const own = await caches.match(wanted, { cacheName: CACHE, ignoreVary: true });
  return own ?? (await caches.match(wanted, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && url.startsWith(`${location.origin}/app/`)) event.respondWith(answer(event.request));
});
