// One choice among a few: chips for filters, segments for settings.
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Press, type PressProps } from './press';
import { Text } from './text';

interface ChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Alone, a chip is a checkbox. */
export function Chip({ label, selected, ...press }: PressProps & { label: string; selected: boolean }) {
  const theme = useTheme();
  return (
    <Press role="checkbox" aria-checked={selected} {...press} style={styles.chipTarget}>
      <View style={[styles.chip, { backgroundColor: selected ? theme.primary.fill : theme.wash }]}>
        <Text variant="label" color={selected ? 'onFill' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

export function Chips<Value>({ label, options, value, onChange, disabled, style }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function Segments<Value>({ label, options, value, onChange, disabled, style }: ChoiceProps<Value>) {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: theme.wash }, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Press
            key={option.label}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, selected && { backgroundColor: theme.primary.fill }]}>
              <Text size={14} weight={600} color={selected ? 'onFill' : 'neutral'} center>
                {option.label}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chipTarget: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', borderRadius: 22 },
  chip: { alignItems: 'center', paddingHorizontal: 12, paddingVertical: 7, borderRadius: 18 },
  track: { flexDirection: 'row', borderRadius: 12 },
  segmentTarget: { flex: 1, minHeight: TARGET, padding: 3, borderRadius: 12 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 6, borderRadius: 10 },
});
