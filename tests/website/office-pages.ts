// An office whose members open the website at any screen.
import { afterAll, afterEach, beforeAll, expect, onTestFinished } from 'vitest';
import { office, sharedServer } from '../calls/office';
import { openBrowser } from '../support/browser';
import { PASSWORD } from '../support/server';

export { button, sees } from './softphone';

export function useOffice() {
  const shared = sharedServer();
  let browser;
  beforeAll(async () => void (browser = await openBrowser()), 300_000);
  afterEach(() => expect(browser.errors.splice(0)).toEqual([]));
  afterAll(() => browser?.close());

  async function visit({ email }, screen, width = 1280, options = {}) {
    const page = await browser.signIn(
      shared.server,
      { email, password: PASSWORD },
      { path: `/app/${screen}`, width, ...options },
    );
    onTestFinished(() => page.context().close());
    return page;
  }

  return async () => ({ ...(await office(shared.server)), server: shared.server, visit });
}
