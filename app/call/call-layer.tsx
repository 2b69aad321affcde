// Wraps the signed-in app with its calls: docked at the right of a wide window, and over the whole of a phone.
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK, DOCK_WIDTH } from '@/constants/theme';
import { useWide } from '@/hooks/use-layout';
import { AlwaysDark } from '@/hooks/use-theme';
import { putWrapUpAway, useWrapUps } from '@/lib/call-log/wrap-up';
import { onBackButton } from '@/lib/calling/back-button';
import { startCalling } from '@/lib/calling/call-events';
import { useDialer } from '@/lib/calling/dialer-store';
import { watchShortcuts } from '@/lib/calling/shortcuts';
import { dismissEnded, foremost, setExpanded, useCalling } from '@/lib/calling/store';
import { holdModals, InCallLayer } from '@/lib/navigation/modals';
import { usePlace } from '@/lib/navigation/navigate';
import { TABS } from '@/lib/navigation/routes';
import { startNotifications } from '@/lib/notifications/notices';
import { CallBanners } from './call-banners';
import { CallPrompts } from './call-prompts';
import { EndedPanel, WrapUpPanel } from './ended-panels';
import { InCallPanel, PlacingPanel } from './in-call-panel';
import { IncomingPanel } from './incoming-panel';
import { ReturnBar } from './return-bar';

const TAB_BAR_HEIGHT = 56;

function leaveEnding(): boolean {
  putWrapUpAway();
  dismissEnded();
  return false;
}

/** `live` panels take a phone's whole screen. The others leave the tabs in reach, and give way to them. */
function usePanel(wide: boolean): { content: ReactNode; live: boolean } | null {
  const call = useCalling(foremost);
  const placing = useCalling((calling) => calling.placing);
  const ended = useCalling((calling) => calling.ended);
  const shown = useCalling((calling) => calling.expanded) || wide;
  const wrapUp = useWrapUps(({ open }) => open);

  if (shown && call?.role === 'ringing') return { content: <IncomingPanel call={call} />, live: true };
  if (shown && call) return { content: <InCallPanel key={call.live.id} call={call} />, live: true };
  if (shown && placing) return { content: <PlacingPanel {...placing} />, live: true };
  if (ended) return { content: <EndedPanel live={ended} />, live: false };
  return wrapUp && { content: <WrapUpPanel key={wrapUp.callId} {...wrapUp} />, live: false };
}

export function CallLayer({ children }: { children: ReactNode }) {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const panel = usePanel(wide);
  const place = usePlace((now) => now.place);
  const typed = useDialer((dialer) => dialer.typed);
  const ringing = useCalling((calling) => foremost(calling)?.role === 'ringing');
  const overlaid = !wide && panel !== null;
  const covered = overlaid && panel.live;
  const aboveTabs = overlaid && !panel.live && place !== null && TABS.includes(place.name);

  useEffect(startCalling, []);
  useEffect(startNotifications, []);
  useEffect(watchShortcuts, []);
  useEffect(() => {
    holdModals(ringing || covered);
    return () => holdModals(false);
  }, [ringing, covered]);
  useEffect(() => {
    if (!wide) leaveEnding();
  }, [place, wide]);
  useEffect(() => {
    if (!wide && typed !== '') leaveEnding();
  }, [typed, wide]);
  useEffect(() => {
    if (overlaid) return onBackButton(covered ? () => setExpanded(false) : leaveEnding);
  }, [overlaid, covered]);

  // A browser's prop, which keeps the Tab key out of what is covered.
  const inert = { inert: covered };
  return (
    <View style={styles.layer}>
      <View
        aria-hidden={covered}
        {...inert}
        onStartShouldSetResponderCapture={overlaid ? leaveEnding : undefined}
        style={styles.app}
      >
        {!wide && !covered && <ReturnBar />}
        <CallBanners />
        {children}
      </View>
      <InCallLayer value>
        {panel && (
          <View
            role="complementary"
            aria-label="Current conversation"
            style={[
              styles.panel,
              wide ? styles.dock : styles.overlay,
              aboveTabs ? { bottom: TAB_BAR_HEIGHT + insets.bottom } : { paddingBottom: insets.bottom },
            ]}
          >
            <AlwaysDark>{panel.content}</AlwaysDark>
          </View>
        )}
        <CallPrompts />
      </InCallLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, flexDirection: 'row' },
  app: { flex: 1, minWidth: 0 },
  panel: { backgroundColor: DARK.page },
  dock: { width: DOCK_WIDTH, borderLeftWidth: 1, borderColor: DARK.border },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
