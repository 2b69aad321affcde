// The frame of a screen: its header, and a body that stays clear of the keyboard and the home bar.
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/theme';
import { usePane } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { goBack } from '@/lib/navigation/navigate';
import { IconButton } from './button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Stands before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Replaces the way back that the route gives. */
  onBack?: () => void;
}

export function Header({ title, subtitle, leading, actions, onBack }: HeaderProps) {
  const theme = useTheme();
  const back = usePane().back || onBack !== undefined;
  return (
    <View style={[styles.header, { borderColor: theme.border, paddingLeft: back ? 4 : 20 }]}>
      {back && <IconButton icon="arrow-back" label="Back" onPress={onBack ?? goBack} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.titles}>
        <Text role="heading" aria-level={1} variant={back || subtitle ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

interface ScreenProps extends Partial<HeaderProps> {
  /** Makes the body a padded, scrolling column. Leave it out for a list, which scrolls by itself. */
  scroll?: boolean;
  maxWidth?: number;
  /** Pinned under the body, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, scroll, maxWidth = COLUMN_WIDTH, footer, children, ...header }: ScreenProps) {
  const theme = useTheme();
  const { reachesBottom } = usePane();
  const { bottom } = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard is measured from the window's top and this view from its own, below any banners.
      keyboardVerticalOffset={reachesBottom ? windowHeight - height - bottom : 0}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, { backgroundColor: theme.page }]}
    >
      <View style={[styles.fill, reachesBottom && { paddingBottom: bottom }]}>
        {title !== undefined && <Header title={title} {...header} />}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, { maxWidth }]}
            style={styles.scroller}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingRight: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  leading: { marginRight: 6 },
  titles: { flex: 1 },
  scroller: { outlineOffset: -2 },
  column: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: 16, paddingBottom: 32, gap: 20 },
});
