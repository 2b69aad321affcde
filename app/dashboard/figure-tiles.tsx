// The four headline figures.
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Text } from '@/components/text';
import { useWide } from '@/hooks/use-layout';
import { talkTime } from '@/lib/dashboard/figures';
import { averageRating, type Figures } from '@/shared/figures';

export const headlinesOf = (figures: Figures) =>
  [
    { label: 'Calls', value: figures.calls.toLocaleString('en'), icon: 'call', tone: 'primary' },
    { label: 'Talk time', value: talkTime(figures.talkSec), icon: 'timer', tone: 'success' },
    { label: 'Missed', value: figures.missed.toLocaleString('en'), icon: 'call-missed', tone: 'danger' },
    { label: 'Average rating', value: averageRating(figures), icon: 'star', tone: 'warning' },
  ] as const;

export function FigureTiles({ figures }: { figures: Figures }) {
  const flexBasis = useWide() ? 140 : '40%';
  return (
    <View style={styles.tiles}>
      {headlinesOf(figures).map(({ label, value, icon, tone }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <View style={styles.label}>
            <IconTile name={icon} tone={tone} size={28} />
            <Text variant="label" color="muted" style={styles.words}>
              {label}
            </Text>
          </View>
          <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, borderRadius: 14, padding: 14, gap: 8 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
