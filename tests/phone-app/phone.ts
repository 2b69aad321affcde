// Starts the app from its real entry point, and uses it as a member would.
import { afterAll, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import { world } from './rig/remote';

export { screen };

const WAIT_MS = 30_000;
type Words = string | RegExp;

afterAll(cleanup);

/** Polls outside React's `act`, since the app changes by itself as the server speaks. */
export async function eventually<Found>(check: () => Found | Promise<Found>): Promise<Found> {
  for (const deadline = Date.now() + WAIT_MS; ; await new Promise((resume) => setTimeout(resume, 50))) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

const shown = () =>
  screen.queryAllByText(/./).map(({ props }) =>
    [props.children]
      .flat()
      .filter((part) => typeof part === 'string')
      .join(''),
  );

/** The last match, which is the one on top. */
const find = (what: Words, query: () => any[]) =>
  eventually(() => {
    const found = query().at(-1);
    if (!found) throw new Error(`No ${what}`);
    return found;
  }).catch(() => Promise.reject(new Error(`No ${what} among: ${shown().join(' | ')}`)));

export const sees = (text: Words) => find(text, () => screen.queryAllByText(text));
export const labelled = (label: Words) => find(label, () => screen.queryAllByLabelText(label));
export const type = async (label: Words, text: string) => fireEvent.changeText(await labelled(label), text);
export const press = async (name: Words, role = 'button') =>
  fireEvent.press(await find(name, () => screen.queryAllByRole(role, { name, disabled: false })));

export async function launch() {
  await AsyncStorage.setItem('server-address', await world.address());
  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  render(createElement(register.mock.lastCall![1]()));
}

export async function signIn({ email, password }: { email: string; password: string }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
  await connected();
}

export async function connected() {
  const { useConnection } = await import('@/lib/events/socket');
  await find('connection', () => (useConnection.getState().connected ? screen.queryAllByRole('tab') : []));
}

export async function signOut() {
  await world.tidy();
  await (await import('@/lib/session/lifecycle')).signOut({ anyway: true });
}

/** As a link or a notification does. */
export const openPath = async (path: string) => (await import('@/lib/notifications/open-path')).openPath(path);

export async function dial(number: string) {
  await press(/Dialer/, 'tab');
  await type('Phone number', number);
  await press('Call');
}

export const bothHear = () => Promise.all([world.customerHearsAgent(), world.phoneHearsCustomer()]);
