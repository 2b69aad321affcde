// The website talks to the server that served it.
export const serverUrl = (path = ''): string => `${location.origin}${path}`;

export async function restoreServerAddress(): Promise<void> {}
