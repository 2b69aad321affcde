// Draws one route's screen, once its code has loaded and if the member's role allows it.
import { type ComponentType, Suspense, useMemo } from 'react';
import { Screen } from '@/components/screen';
import { Empty, Loading } from '@/components/states';
import { type Pane, PaneContext } from '@/hooks/use-layout';
import { replace } from '@/lib/navigation/navigate';
import { type Place, roleMayOpen, ROUTES } from '@/lib/navigation/routes';
import { useSession } from '@/lib/session/store';
import { SCREENS } from '../screens';
import { Boundary } from './boundary';

const Forbidden = ({ title }: { title: string }) => (
  <Screen title={title}>
    <Empty
      icon="lock"
      tone="neutral"
      title="Not open to your role"
      message="Ask an Admin if you need it."
      action={{ label: 'Go to Calls', onPress: () => replace('Calls') }}
    />
  </Screen>
);

export function RouteView({ name, params, active, back, reachesBottom }: Place & Pane) {
  const role = useSession(({ session }) => session?.member?.role);
  const pane = useMemo(() => ({ active, back, reachesBottom }), [active, back, reachesBottom]);
  const Drawn = SCREENS[name] as ComponentType<object>;
  return (
    <PaneContext value={pane}>
      <Boundary>
        <Suspense fallback={<Loading />}>
          {role && !roleMayOpen(role, name) ? <Forbidden title={ROUTES[name].title} /> : <Drawn {...params} />}
        </Suspense>
      </Boundary>
    </PaneContext>
  );
}
