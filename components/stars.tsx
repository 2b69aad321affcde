// A rating of one to five: shown, or chosen when `onChange` is given.
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Press } from './press';

const STEPS = [1, 2, 3, 4, 5];
const wording = (stars: number) => (stars === 1 ? '1 star' : `${stars} stars`);

interface StarsProps {
  value: number | null;
  onChange?: (value: number) => void;
  size?: number;
}

export function Stars({ value, onChange, size = onChange ? 32 : 14 }: StarsProps) {
  const theme = useTheme();
  const star = (step: number) =>
    step <= (value ?? 0) ? (
      <Icon key={step} name="star" size={size} paint={theme.warning.base} />
    ) : (
      <Icon key={step} name="star-border" size={size} paint={theme.neutral.base} />
    );
  if (!onChange) {
    return (
      <View accessible role="img" aria-label={value ? wording(value) : 'Not rated'} style={styles.line}>
        {STEPS.map(star)}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.line}>
      {STEPS.map((step) => (
        <Press
          key={step}
          role="radio"
          aria-label={wording(step)}
          aria-checked={step === value}
          onPress={() => onChange(step)}
          style={styles.target}
        >
          {star(step)}
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  target: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
