// Calls by day as stacked bars, with the choice of range.
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Chips } from '@/components/choices';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { RANGES, scaleFor } from '@/lib/dashboard/figures';
import type { TeamDay } from '@/shared/api/stats';
import { sumFigures } from '@/shared/figures';

const HEIGHT = 140;
const LABEL_HEIGHT = 15;
const MOST_LABELS = 7;

const SERIES = [
  { label: 'Answered', tone: 'primary', of: (day: Omit<TeamDay, 'date'>) => day.answered },
  { label: 'Missed', tone: 'danger', of: (day: Omit<TeamDay, 'date'>) => day.missed },
  {
    label: 'Not connected',
    tone: 'neutral',
    of: (day: Omit<TeamDay, 'date'>) => day.calls - day.answered - day.missed,
  },
] as const;

const dateAs = (date: string, pattern: string) => format(new Date(`${date}T12:00`), pattern);

function Bar({ day, top, label }: { day: TeamDay; top: number; label: string | null }) {
  const theme = useTheme();
  const spoken = SERIES.map((series) => `${series.of(day)} ${series.label.toLowerCase()}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${dateAs(day.date, 'EEEE d MMMM')}: ${spoken}`} style={styles.column}>
      <View style={styles.slot}>
        <View style={[styles.bar, { height: (day.calls / top) * HEIGHT }]}>
          {SERIES.map(({ label: name, tone, of }) => (
            <View key={name} style={{ flexGrow: of(day), backgroundColor: theme[tone].base }} />
          ))}
        </View>
      </View>
      <Text size={11} color="muted" center maxFontSizeMultiplier={1.2} style={styles.day}>
        {label}
      </Text>
    </View>
  );
}

export function DayChart({
  days,
  range,
  onRange,
}: {
  days: TeamDay[];
  range: number;
  onRange: (days: number) => void;
}) {
  const theme = useTheme();
  const top = scaleFor(Math.max(...days.map(({ calls }) => calls)));
  const every = Math.ceil(days.length / MOST_LABELS);
  const labelOf = ({ date }: TeamDay, daysAgo: number) => {
    if (daysAgo % every !== 0) return null;
    return daysAgo === 0 ? 'Today' : dateAs(date, every === 1 ? 'EEE' : 'd MMM');
  };
  const total = sumFigures(days);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="strong">
          Calls by day
        </Text>
        <Chips label="Range" options={RANGES} value={range} onChange={onRange} />
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {[top, top / 2, 0].map((mark) => (
            <Text key={mark} size={11} color="muted" tabular allowFontScaling={false}>
              {mark}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          {[0, HEIGHT / 2, HEIGHT].map((offset) => (
            <View key={offset} style={[styles.rule, { top: offset, backgroundColor: theme.border }]} />
          ))}
          {days.map((day, index) => (
            <Bar key={day.date} day={day} top={top} label={labelOf(day, days.length - 1 - index)} />
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {SERIES.map(({ label, tone, of }) => (
          <View key={label} style={styles.key}>
            <View style={[styles.dot, { backgroundColor: theme[tone].base }]} />
            <Text variant="small">
              {label} {of(total).toLocaleString('en')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  chart: { flexDirection: 'row', gap: 8, paddingTop: 8, paddingRight: 4 },
  scale: {
    height: HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1, flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  slot: { height: HEIGHT, width: '64%', maxWidth: 40, justifyContent: 'flex-end' },
  bar: { flexDirection: 'column-reverse', borderTopLeftRadius: 4, borderTopRightRadius: 4, overflow: 'hidden' },
  day: { width: 48 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
