// Arranges a member's window: the navigator alone on a phone; from 900 wide the rail, and a list beside its detail.
import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWide } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { usePlace } from '@/lib/navigation/navigate';
import { lineage, type RouteName, ROUTES } from '@/lib/navigation/routes';
import { Notices } from './notices';
import { Rail, RAIL_WIDTHS } from './rail';
import { RouteView } from './route-view';

const FULL_RAIL_FROM = 1080;
const LIST_WIDTH = 380;
const LEAST_DETAIL_WIDTH = 400;

const SideBySide = createContext(false);

/** Whether lists are drawn beside the navigator and not in it. */
export const useSideBySide = (): boolean => useContext(SideBySide);

const listOf = (name: RouteName) => lineage(name).find((ancestor) => ROUTES[ancestor].prompt);

export function WorkspaceLayout({ children }: { children: ReactNode }) {
  const { border } = useTheme();
  const wide = useWide();
  // Less than the window while a call is docked.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const list = usePlace(({ place }) => (place ? listOf(place.name) : undefined));
  const narrowRail = width < FULL_RAIL_FROM;
  const room = width - RAIL_WIDTHS[narrowRail ? 'narrow' : 'full'];
  const sideBySide = wide && room >= LIST_WIDTH + LEAST_DETAIL_WIDTH;
  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {wide && <Rail narrow={narrowRail} />}
      <View role="main" style={styles.fill}>
        <Notices />
        <View style={styles.row}>
          {sideBySide && list && (
            <View style={[styles.list, { borderColor: border }]}>
              <RouteView key={list} name={list} active back={false} reachesBottom />
            </View>
          )}
          <View style={styles.fill}>
            <SideBySide value={sideBySide}>{children}</SideBySide>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: LIST_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
});
