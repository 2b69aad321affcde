// Turns URLs into screens and back. The website's are /app/PATH, and the phone app also opens cloudphone://PATH.
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { APP_SCHEME } from '@/shared/push';
import { admit, home } from './admission';
import { type Place, ROUTE_NAMES, type RouteName, ROUTES, TABS } from './routes';

const SCHEME = `${APP_SCHEME}://`;

const pathsOf = (names: readonly RouteName[]) => Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));

const config = {
  screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ROUTE_NAMES.filter((name) => !TABS.includes(name))) },
} as LinkingOptions<ParamListBase>['config'];

const stateOf = (place: Place) => ({
  routes: [TABS.includes(place.name) ? { name: 'Tabs', state: { routes: [place] } } : place],
});

export function placeAt(url: string): Place {
  const path = url.replace(/^\/?app(?=$|[/?])/, '');
  if (/^\/?(index\.html)?(\?|$)/.test(path)) return home();
  const state = getStateFromPath(path, config);
  const route = state && findFocusedRoute(state);
  return route ? admit({ name: route.name, params: route.params } as Place) : { name: 'NotFound' };
}

let launched = false;

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [SCHEME, 'https://*', 'http://*'],
  config,
  getStateFromPath: (url) => stateOf(placeAt(url)),
  getPathFromState: (state) => `/app${getPathFromState(state, config)}`,
  // The navigator starts afresh at each sign-in and sign-out, and only its first start follows the launch link.
  async getInitialURL() {
    const url = launched ? null : await getInitialURL();
    launched = true;
    return url ?? SCHEME;
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
