// What every call panel is made of: its scrolling frame, who is on the line, and the timer.
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Text, type TextProps } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { clockOf } from '@/lib/call-log/call-wording';
import { serverNow } from '@/lib/events/socket';

interface PanelProps {
  /** Buttons in the top corners. */
  corners?: ReactNode;
  /** Stays in view however small the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Panel = ({ corners, footer, children }: PanelProps) => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
    {corners && (
      <View pointerEvents="box-none" style={styles.corners}>
        {corners}
      </View>
    )}
    {footer && <View style={styles.footer}>{footer}</View>}
  </KeyboardAvoidingView>
);

interface PartyProps {
  title: string;
  subtitle?: string | null;
  /** Whether the title is a name, whose initial can stand for it. */
  named?: boolean;
  /** The avatar's diameter; zero leaves it out. */
  avatar: number;
  large?: boolean;
  children?: ReactNode;
}

export const Party = ({ title, subtitle, named = true, avatar, large, children }: PartyProps) => (
  <View style={styles.party}>
    {avatar > 0 && (
      <View style={styles.avatar}>
        <Avatar name={named ? title : null} size={avatar} />
      </View>
    )}
    <Text role="heading" aria-level={2} size={large ? 28 : 22} weight={600} center numberOfLines={2}>
      {title}
    </Text>
    {subtitle ? (
      <Text color="muted" center numberOfLines={2}>
        {subtitle}
      </Text>
    ) : null}
    {children}
  </View>
);

export function LinePill({ line }: { line: string }) {
  const { primary } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: primary.tint, borderColor: primary.line }]}>
      <Icon name="business" size={14} color="primary" />
      <Text size={12} weight={600} color="primary" numberOfLines={1} style={styles.shrinks}>
        {line}
      </Text>
    </View>
  );
}

/** Counts by the server's clock, so every device shows the same time and a reload loses none. */
export function CallTimer({ since, ...text }: TextProps & { since: string }) {
  const [now, setNow] = useState(serverNow);
  const elapsed = now - Date.parse(since);
  useEffect(() => {
    const timer = setTimeout(() => setNow(serverNow()), 1010 - (elapsed % 1000));
    return () => clearTimeout(timer);
  }, [elapsed]);
  return (
    <Text role="timer" tabular {...text}>
      {clockOf(elapsed / 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', padding: 20, paddingTop: 36, gap: 20 },
  corners: { position: 'absolute', top: 6, left: 8, right: 8, flexDirection: 'row', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', justifyContent: 'center', gap: 80, paddingTop: 8, paddingBottom: 36 },
  party: { alignItems: 'center', gap: 6 },
  avatar: { marginBottom: 8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 20,
    borderWidth: 1,
  },
  shrinks: { flexShrink: 1 },
});
