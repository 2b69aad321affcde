// A notice that stays: a strip across the screen, or a rounded one inside a form.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  rounded?: boolean;
}

export function Banner({ message, tone = 'warning', icon = 'info', action, onDismiss, rounded }: BannerProps) {
  const accent = useTheme()[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.strip, rounded && styles.rounded, { backgroundColor: accent.tint, borderColor: accent.line }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text size={13} weight={500} style={styles.message}>
        {message}
      </Text>
      {action && <Button small variant="plain" tone={tone} {...action} />}
      {onDismiss && <IconButton icon="close" label="Dismiss" tone="neutral" onPress={onDismiss} />}
    </View>
  );
}

/** Why a form was refused, when no single field is to blame. */
export const FormProblem = ({ message }: { message: string | null }) =>
  message ? <Banner rounded tone="danger" icon="error" message={message} /> : null;

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  rounded: { borderRadius: 12, borderWidth: 1, borderBottomWidth: 1, paddingLeft: 12 },
  message: { flex: 1, padding: 10 },
});
