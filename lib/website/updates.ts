// Installs the service worker and learns of new versions. The page never reloads by itself: that would cut a call.
import { create } from 'zustand';

const CHECK_EVERY_MS = 3600_000;

export const useUpdate = create(() => ({ ready: false }));

export const applyUpdate = (): void => location.reload();

export function watchForUpdates(): void {
  // An insecure origin has no service workers, and Metro's development server doesn't build ours.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (controlled) useUpdate.setState({ ready: true });
    controlled = true;
  });
  workers.register('/app/service-worker.js', { scope: '/app/' }).then((registration) => {
    setInterval(() => registration.update().catch(console.warn), CHECK_EVERY_MS);
  }, console.warn);
}
