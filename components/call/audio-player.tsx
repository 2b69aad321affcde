// Plays a recording, a voicemail or a greeting, with a track that can be dragged or moved by the arrow keys.
import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { clockOf } from '@/lib/call-log/call-wording';
import { usePlayer } from './use-player';

const STEP_MS = 5000;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

interface AudioPlayerProps {
  label: string;
  getUri: () => Promise<string>;
  /** The length, shown before anything is loaded. */
  seconds?: number | null;
  onPlay?: () => void;
}

export function AudioPlayer({ label, getUri, seconds, onPlay }: AudioPlayerProps) {
  const theme = useTheme();
  const player = usePlayer(getUri);
  const [width, setWidth] = useState(1);
  const trackLeft = useRef(0);
  const lengthMs = player.durationMs ?? (seconds ?? 0) * 1000;
  const played = `${lengthMs ? Math.min(100, (player.positionMs / lengthMs) * 100) : 0}%` as const;

  const seek = (positionMs: number) => player.seek(Math.round(Math.max(0, Math.min(lengthMs, positionMs))));
  const step = (direction: number) => seek(player.positionMs + direction * STEP_MS);
  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    seek(((nativeEvent.pageX - trackLeft.current) / width) * lengthMs);
  // A browser's prop, which the phones' types don't list and the phones ignore.
  const keyboard = { onKeyDown: ({ key }: { key: string }) => KEY_STEPS[key] && step(KEY_STEPS[key]) };

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon={player.playing ? 'pause' : 'play-arrow'}
          label={`${player.playing ? 'Pause' : 'Play'} ${label.toLowerCase()}`}
          variant="solid"
          size={44}
          onPress={() => {
            if (!player.playing) onPlay?.();
            player.toggle();
          }}
        />
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={`Position in ${label.toLowerCase()}`}
          aria-valuemin={0}
          aria-valuemax={Math.round(lengthMs / 1000)}
          aria-valuenow={Math.round(player.positionMs / 1000)}
          aria-valuetext={clockOf(player.positionMs / 1000)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          {...keyboard}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => {
            trackLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
            drag(event);
          }}
          onResponderMove={drag}
          style={styles.slider}
        >
          <View pointerEvents="none" style={[styles.track, { backgroundColor: theme.fieldBorder }]}>
            <View style={[styles.track, { width: played, backgroundColor: theme.primary.base }]} />
            <View style={[styles.thumb, { left: played, backgroundColor: theme.primary.base }]} />
          </View>
        </View>
        <Text variant="small" tabular>
          {clockOf(player.positionMs / 1000)}
          {lengthMs > 0 && ` / ${clockOf(Math.round(lengthMs / 1000))}`}
        </Text>
        <Button
          small
          variant="tinted"
          label={`${player.rate}×`}
          aria-label={`Speed ${player.rate}×`}
          onPress={player.changeRate}
        />
      </View>
      {player.failed && (
        <Text role="alert" variant="detail" color="danger">
          The {label.toLowerCase()} could not be played. Press Play to try again.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  slider: { flex: 1, height: TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 4, borderRadius: 2 },
  thumb: { position: 'absolute', top: -5, width: 14, height: 14, marginLeft: -7, borderRadius: 7 },
});
