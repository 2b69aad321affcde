// The events of a native module. Those named in `kept` wait for a listener, as they do while an app starts.
export function nativeEvents(kept: string[] = []) {
  const listeners = new Set<{ name: string; hear(body: unknown): void }>();
  const waiting = new Map<string, unknown>();
  return {
    // Without a name, Expo takes a module for one of the old kind, whose events travel another way.
    __expo_module_name__: 'stand-in',
    addListener(name: string, hear: (body: any) => void) {
      const listener = { name, hear };
      listeners.add(listener);
      if (waiting.has(name)) setImmediate(hear, waiting.get(name));
      waiting.delete(name);
      return { remove: () => listeners.delete(listener) };
    },
    emit(name: string, body: unknown) {
      const hearing = [...listeners].filter((listener) => listener.name === name);
      if (hearing.length === 0 && kept.includes(name)) waiting.set(name, body);
      for (const { hear } of hearing) setImmediate(hear, body);
    },
  };
}
