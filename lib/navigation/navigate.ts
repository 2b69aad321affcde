// Moves between screens from anywhere: a screen, the rail, a notification or the call panel.
import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import { admit } from './admission';
import { type Place, type RouteName, type RouteParams, ROUTES, TABS } from './routes';

type Target = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export const navigation = createNavigationContainerRef<Record<string, object | undefined>>();

/** The screen in front. */
export const usePlace = create<{ place: Place | null }>(() => ({ place: null }));

/** The parameters of the screen in front if it is this one, for a list that marks its open row. */
export const useOpenParams = <Name extends RouteName>(name: Name) =>
  usePlace(({ place }) => (place?.name === name ? (place.params as RouteParams[Name]) : undefined));

let early: Place | undefined;

/** Called by the navigator whenever it has moved. */
export function notePlace(): void {
  const route = navigation.getCurrentRoute();
  if (route && route.name in ROUTES) usePlace.setState({ place: { name: route.name, params: route.params } as Place });
  const waiting = early;
  early = undefined;
  if (waiting) open(waiting);
}

const stackRoute = ({ name, params }: Place) =>
  TABS.includes(name) ? { name: 'Tabs', params: { screen: name, params } } : { name, params };

export function open(wanted: Place): void {
  // A tap on a notification can start the app, before there is anything to navigate.
  if (!navigation.isReady()) return void (early = wanted);
  const place = admit(wanted);
  const { place: now } = usePlace.getState();
  const { name, params } = stackRoute(place);
  const anotherOfItsKind = name === now?.name && JSON.stringify(params) !== JSON.stringify(now.params);
  navigation.dispatch(anotherOfItsKind ? StackActions.push(name, params) : CommonActions.navigate(name, params));
}

function swap(place: Place): void {
  const { name, params } = stackRoute(admit(place));
  navigation.dispatch(StackActions.replace(name, params));
}

export const navigate = (...[name, params]: Target): void => open({ name, params });

/** Goes on without leaving the present screen behind, as after saving a new record. */
export const replace = (...[name, params]: Target): void => swap({ name, params });

export function goBack(): void {
  if (navigation.canGoBack()) return navigation.goBack();
  const { place } = usePlace.getState();
  const parent = (place && ROUTES[place.name].parent) ?? 'Calls';
  swap({ name: parent, params: ROUTES[parent].path.includes(':') ? place?.params : undefined });
}
