// One line of a list or a card: something at the left, two lines of text, and facts or buttons at the right.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Ink, useTheme } from '@/hooks/use-theme';
import { useInGroup } from './card';
import { Icon } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';

export interface RowProps extends Pick<PressProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: Ink;
  /** Follows the title on its line, such as a tag. */
  badge?: ReactNode;
  subtitle?: ReactNode;
  /** How many lines a subtitle given as text may take. */
  lines?: number;
  left?: ReactNode;
  /** Facts that are part of the pressable area. */
  right?: ReactNode;
  /** Buttons of their own, which must not lie inside another button. */
  actions?: ReactNode;
  chevron?: boolean;
  /** The row whose detail is open beside the list. */
  selected?: boolean;
}

export function Row(props: RowProps) {
  const { title, titleColor, badge, subtitle, lines = 1, left, right, actions, chevron, selected, ...press } = props;
  const theme = useTheme();
  const grouped = useInGroup();
  const shape = [styles.main, { paddingHorizontal: grouped ? 16 : 20 }, Boolean(actions) && styles.beforeActions];
  const content = (
    <>
      {left}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text weight={grouped ? 500 : 600} color={titleColor} numberOfLines={lines} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {right}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={[styles.row, { borderColor: theme.border }, selected && { backgroundColor: theme.primary.tint }]}>
      {press.onPress ? (
        <Press {...press} style={shape} hoverStyle={!selected && !actions && { backgroundColor: theme.wash }}>
          {content}
        </Press>
      ) : (
        <View style={shape}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 12,
    outlineOffset: -2,
  },
  beforeActions: { paddingRight: 4 },
  words: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
});
