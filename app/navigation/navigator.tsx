// One stack of screens, of which the first is usually the tabs. Every move adds to the history, so Back retraces it.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Empty } from '@/components/states';
import { useWide } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { intend } from '@/lib/navigation/admission';
import { linking } from '@/lib/navigation/linking';
import { navigation, notePlace, usePlace } from '@/lib/navigation/navigate';
import { type Place, ROUTE_NAMES, ROUTES, TABS } from '@/lib/navigation/routes';
import { setTitle } from '@/lib/navigation/title';
import { standingOf, useSession } from '@/lib/session/store';
import { iconOf } from './destinations';
import { RouteView } from './route-view';
import { TabBar } from './tab-bar';
import { useSideBySide } from './workspace-layout';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** A day at a desk piles up hundreds of screens. Only the last few stay drawn, with whatever was typed in them. */
const KEPT_BEHIND = 3;

function RouteScreen() {
  const { name, params } = useRoute() as Place;
  const active = useIsFocused();
  const wide = useWide();
  const sideBySide = useSideBySide();
  const { parent, prompt, title } = ROUTES[name];
  if (sideBySide && prompt) return <Empty icon={iconOf(name)} tone="neutral" title={title} message={prompt} />;
  // The rail stands in for More, and a list that is in sight needs no way back to it.
  const parentInSight = parent === 'More' ? wide : sideBySide && Boolean(parent && ROUTES[parent].prompt);
  return (
    <RouteView
      name={name}
      params={params}
      active={active}
      back={parent !== undefined && !parentInSight}
      reachesBottom={wide || !TABS.includes(name)}
    />
  );
}

function StackScreen() {
  const { key, name } = useRoute();
  const kept = ROUTES[name as Place['name']].parent ? KEPT_BEHIND : 0;
  const drawn = useNavigationState(({ routes }) => {
    const position = routes.findIndex((route) => route.key === key);
    return position === -1 || routes.length - 1 - position <= kept;
  });
  return drawn ? <RouteScreen /> : null;
}

function Tabs() {
  const { key } = useRoute();
  const wide = useWide();
  const latest = useNavigationState(({ routes }) => routes.findLast(({ name }) => name === 'Tabs')?.key === key);
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <>{latest && children}</>}
      tabBar={(props) => latest && !wide && <TabBar {...props} />}
    >
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator() {
  const theme = useTheme();
  const standing = useSession(standingOf);
  const here = usePlace(({ place }) => place?.name);
  useEffect(() => setTitle(here ? ROUTES[here].title : ''), [here]);
  useEffect(() => () => usePlace.setState({ place: null }), []);
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...DefaultTheme, dark: theme.dark, colors: { ...DefaultTheme.colors, background: theme.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => {
        if (standing === 'member') intend(undefined);
        notePlace();
      }}
      onStateChange={notePlace}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {ROUTE_NAMES.filter((name) => !TABS.includes(name)).map((name) => (
          <Stack.Screen key={name} name={name} component={StackScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
