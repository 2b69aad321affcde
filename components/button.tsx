// Buttons with a label, and round ones with only a glyph.
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { TARGET, type Theme, type Tone } from '@/constants/theme';
import { type Ink, useInk, useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';

type Variant = 'solid' | 'tinted' | 'outline' | 'plain';

function groundOf(theme: Theme, variant: Variant, tone: Tone): ViewStyle {
  switch (variant) {
    case 'solid':
      return { backgroundColor: theme[tone].fill };
    case 'tinted':
      return { backgroundColor: theme[tone].tint };
    case 'outline':
      return { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.fieldBorder };
    case 'plain':
      return {};
  }
}

const inkOf = (variant: Variant, tone: Tone): Ink => (variant === 'solid' ? 'onFill' : tone);

interface ButtonProps extends PressProps {
  label: string;
  icon?: IconName;
  variant?: Variant;
  tone?: Tone;
  /** Looks lighter, for headers and rows. The target stays 44 high. */
  small?: boolean;
  busy?: boolean;
}

export function Button({ label, icon, variant = 'solid', tone = 'primary', small, busy, ...press }: ButtonProps) {
  const ink = inkOf(variant, tone);
  const spinner = useInk(ink);
  return (
    <Press
      aria-label={label}
      aria-busy={busy}
      {...press}
      disabled={press.disabled || busy}
      style={[styles.target, press.style]}
    >
      <View style={[styles.face, small && styles.small, groundOf(useTheme(), variant, tone)]}>
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={spinner} />
        ) : (
          icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />
        )}
        <Text variant={small ? 'label' : 'strong'} color={ink} center style={styles.label}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconName;
  label: string;
  variant?: Variant;
  tone?: Tone;
  /** The circle's diameter. */
  size?: number;
}

export function IconButton({ icon, label, variant = 'plain', tone = 'primary', size = 36, ...press }: IconButtonProps) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Press aria-label={label} {...press} style={[styles.target, styles.centred, press.style]}>
      <View style={[styles.centred, circle, groundOf(useTheme(), variant, tone)]}>
        <Icon name={icon} size={Math.max(22, size * 0.42)} color={inkOf(variant, tone)} />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', borderRadius: 12 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    borderRadius: 12,
  },
  small: { minHeight: 34, paddingHorizontal: 12, gap: 6, borderRadius: 10 },
  label: { flexShrink: 1 },
});
