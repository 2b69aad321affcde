// The rail of a wide window: every destination, and the member's own status. It narrows to icons when room is short.
import { StyleSheet, ScrollView, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Press } from '@/components/press';
import { Count } from '@/components/tag';
import { Text } from '@/components/text';
import { STATUS_LOOKS } from '@/constants/labels';
import { useTheme } from '@/hooks/use-theme';
import { useMe, useWorkspace } from '@/hooks/use-workspace';
import { open, usePlace } from '@/lib/navigation/navigate';
import { lineage, type RouteName } from '@/lib/navigation/routes';
import { DAILY, OFFICE, useDestinations } from './destinations';

export const RAIL_WIDTHS = { full: 224, narrow: 84 };

export function Rail({ narrow }: { narrow: boolean }) {
  const theme = useTheme();
  const me = useMe();
  const workspace = useWorkspace();
  const here = usePlace(({ place }) => place?.name);
  const groups = [useDestinations(DAILY), useDestinations(OFFICE)];

  const link = (name: RouteName, label?: string) => {
    const current = here !== undefined && lineage(here).includes(name);
    return {
      current,
      press: {
        role: 'link' as const,
        'aria-label': label,
        'aria-current': current ? 'page' : undefined,
        onPress: () => open({ name }),
        style: [styles.item, narrow && styles.stacked, current && { backgroundColor: theme.primary.tint }],
        hoverStyle: !current && { backgroundColor: theme.wash },
      },
    };
  };

  const ground = { backgroundColor: theme.surface, borderColor: theme.border };
  return (
    <View role="navigation" style={[styles.rail, ground, { width: RAIL_WIDTHS[narrow ? 'narrow' : 'full'] }]}>
      <View style={[styles.brand, narrow && styles.centred]}>
        <Logo size={32} />
        {!narrow && (
          <Text weight={700} numberOfLines={2} style={styles.grow}>
            {workspace.name}
          </Text>
        )}
      </View>
      <ScrollView>
        {groups.map((group, index) => (
          <View key={index} style={[styles.group, index > 0 && styles.parted, { borderColor: theme.border }]}>
            {group.map(({ name, title, icon, count }) => {
              const { current, press } = link(name, count ? `${title} ${count} unread` : undefined);
              return (
                <Press key={name} {...press}>
                  <Icon name={icon} size={22} color={current ? 'primary' : 'muted'} />
                  <Text
                    size={narrow ? 11 : 14}
                    weight={current ? 600 : 500}
                    color={current ? 'primary' : 'text'}
                    style={!narrow && styles.grow}
                  >
                    {title}
                  </Text>
                  <View style={narrow && styles.corner}>
                    <Count value={count} />
                  </View>
                </Press>
              );
            })}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.group, styles.parted, { borderColor: theme.border }]}>
        <Press {...link('Profile').press}>
          <Avatar name={me.name} size={36} status={me.status} />
          <View style={!narrow && styles.grow}>
            <Text size={narrow ? 11 : 14} weight={600}>
              Profile
            </Text>
            {!narrow && <Text variant="small">{STATUS_LOOKS[me.status].label}</Text>}
          </View>
        </Press>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: StyleSheet.hairlineWidth },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 60, paddingHorizontal: 16 },
  centred: { justifyContent: 'center' },
  grow: { flex: 1 },
  group: { gap: 2, marginHorizontal: 8, paddingVertical: 8 },
  parted: { borderTopWidth: StyleSheet.hairlineWidth },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
  },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: 0 },
  corner: { position: 'absolute', top: 0, right: 6 },
});
