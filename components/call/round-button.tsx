// The round buttons of a call: the glowing ones that start and end it, and the controls between.
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Press, type PressProps } from '@/components/press';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface RoundProps extends PressProps {
  icon: IconName;
  label: string;
  size?: number;
}

const circle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 });

export function CallButton(props: RoundProps & { tone: 'success' | 'danger'; captioned?: boolean }) {
  const { icon, label, tone, captioned, size = 72, ...press } = props;
  const accent = useTheme()[tone];
  const glow = { backgroundColor: accent.fill, boxShadow: `0 4px 14px ${accent.line}` };
  return (
    <Press aria-label={label} feedback={tone === 'success' ? 'success' : 'warning'} {...press} style={styles.stack}>
      <View style={[styles.centred, circle(size), glow]}>
        <Icon name={icon} size={30} color="onFill" />
      </View>
      {captioned && (
        <Text size={14} weight={500}>
          {label}
        </Text>
      )}
    </Press>
  );
}

/** `on` lights the control in that tone. */
export function ControlButton({ icon, label, on, size = 80, ...press }: RoundProps & { on?: Tone | false }) {
  const theme = useTheme();
  const ground = { backgroundColor: on ? theme[on].line : theme.wash };
  return (
    <Press
      aria-label={label}
      feedback="medium"
      {...press}
      style={[styles.centred, styles.control, circle(size), ground]}
    >
      <Icon name={icon} size={24} color={on || 'text'} />
      <Text size={11} weight={500} maxFontSizeMultiplier={1.3} numberOfLines={1} selectable={false}>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', gap: 12, borderRadius: 36 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  control: { gap: 3 },
});
