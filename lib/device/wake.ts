// Tells when the connection may have died unnoticed: the page came back, or the network changed.
export function onWake(listener: () => void): void {
  for (const name of ['online', 'offline', 'pageshow']) addEventListener(name, listener);
  for (const name of ['visibilitychange', 'resume']) document.addEventListener(name, listener);
}
