// Names this tab to the server. A duplicated tab copies the session storage, so the name lies there only between
// leaving the page and loading it again: a reload keeps it, and a duplicate gets its own.
const KEY = 'client-id';

// `randomUUID` is missing on an insecure origin.
const id = sessionStorage.getItem(KEY) ?? crypto.getRandomValues(new Uint32Array(4)).join('-');

sessionStorage.removeItem(KEY);
addEventListener('pagehide', () => sessionStorage.setItem(KEY, id));
addEventListener('pageshow', () => sessionStorage.removeItem(KEY));

export const clientId = (): string => id;
