// Small marks: a tinted tag, and a count in a solid pill.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './text';

export function Tag({ label, tone = 'neutral', dot }: { label: string; tone?: Tone; dot?: boolean }) {
  const accent = useTheme()[tone];
  return (
    <View style={[styles.tag, { backgroundColor: accent.tint }]}>
      {dot && <View style={[styles.dot, { backgroundColor: accent.base }]} />}
      <Text size={11} weight={600} color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function Count({ value, tone = 'primary' }: { value: number; tone?: Tone }) {
  const accent = useTheme()[tone];
  if (value === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: accent.fill }]}>
      <Text size={11} weight={700} color="onFill" center>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  count: { minWidth: 20, minHeight: 20, justifyContent: 'center', borderRadius: 10, paddingHorizontal: 6 },
});
