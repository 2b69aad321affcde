// Names a request or a session, so that the server can tell a repeat from a new one. It need not be secret.
export const newKey = (): string => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
