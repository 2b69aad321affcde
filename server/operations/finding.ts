// What one of the doctor's checks found. A check that throws has failed.

export interface Finding {
  state: 'ok' | 'note' | 'FAIL';
  text: string;
}

export const fine = (text: string): Finding => ({ state: 'ok', text });

/** Not set up, or worth a look. The server runs all the same. */
export const missing = (text: string): Finding => ({ state: 'note', text });
