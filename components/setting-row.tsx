// The rows of a settings group: one that shows a value or leads on, and one that is a switch.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { type IconName, IconTile } from './icon';
import { Row, type RowProps } from './row';
import { Text } from './text';

interface SettingRowProps extends RowProps {
  icon?: IconName;
  tone?: Tone;
  value?: string;
}

export const SettingRow = ({ icon, tone, value, ...row }: SettingRowProps) => (
  <Row
    lines={4}
    left={icon && <IconTile name={icon} tone={tone} />}
    chevron={Boolean(row.onPress)}
    right={
      value ? (
        <Text size={14} color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : undefined
    }
    {...row}
  />
);

interface SwitchRowProps extends Omit<SettingRowProps, 'value' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <SettingRow
      {...row}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, { backgroundColor: value ? theme.primary.fill : theme.neutral.base }]}>
          <View style={[styles.thumb, { backgroundColor: theme.onFill, marginLeft: value ? 18 : 0 }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%' },
  track: { width: 46, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
