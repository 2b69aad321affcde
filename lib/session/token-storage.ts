// Where the website keeps the sign-in token. Every tab shares it.
const KEY = 'token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const writeToken = async (token: string | null): Promise<void> =>
  token === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, token);

/** Tells of a sign-in or sign-out in another tab. */
export function onTokenChange(listener: () => void): void {
  addEventListener('storage', (event) => {
    if (event.key === KEY || event.key === null) listener();
  });
}
