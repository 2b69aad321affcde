// Surfaces: a padded card, and a captioned group of rows.
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './text';

const InGroup = createContext(false);

export const useInGroup = (): boolean => useContext(InGroup);

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }) {
  const theme = useTheme();
  const ground = tone
    ? { backgroundColor: theme[tone].tint, borderColor: theme[tone].line }
    : { backgroundColor: theme.surface, borderColor: theme.border };
  return <View {...rest} style={[styles.card, ground, style]} />;
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A caption above anything, and an explanation below it. */
export const Section = ({ title, footer, children }: SectionProps) => (
  <View style={styles.section}>
    {title && (
      <Text role="heading" aria-level={2} variant="caption" style={styles.aside}>
        {title}
      </Text>
    )}
    {children}
    {footer && (
      <Text variant="detail" style={styles.aside}>
        {footer}
      </Text>
    )}
  </View>
);

export const Group = ({ children, ...section }: SectionProps) => (
  <Section {...section}>
    <Card style={styles.group}>
      <InGroup value>
        <View style={styles.rows}>{children}</View>
      </InGroup>
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, padding: 16, gap: 12 },
  section: { gap: 8 },
  aside: { paddingHorizontal: 4 },
  group: { padding: 0, overflow: 'hidden' },
  // Hides the last row's hairline under the card's own border.
  rows: { marginBottom: -1 },
});
