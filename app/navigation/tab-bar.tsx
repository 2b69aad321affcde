// The five tabs of a phone.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Count } from '@/components/tag';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { open } from '@/lib/navigation/navigate';
import { DAILY, useDestinations } from './destinations';

export function TabBar({ state, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const ground = { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, ground]}>
      {useDestinations([...DAILY, 'More']).map(({ name, title, icon, count }) => {
        const selected = state.routes[state.index]?.name === name;
        const ink = selected ? 'primary' : 'muted';
        return (
          <Press
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${title}, ${count} unread` : title}
            onPress={() => open({ name })}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={ink} />
            <Text size={11} weight={600} color={ink} maxFontSizeMultiplier={1.2} numberOfLines={1}>
              {title}
            </Text>
            <View style={styles.count}>
              <Count value={count} tone="danger" />
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
  count: { position: 'absolute', top: 2, left: '54%' },
});
