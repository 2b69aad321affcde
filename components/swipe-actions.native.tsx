// Reveals a row's actions when it is swiped to the left.
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Press } from './press';
import type { SwipeActionsProps } from './swipe-actions';
import { Text } from './text';

export function SwipeActions({ actions, children }: SwipeActionsProps) {
  const theme = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _drag, row) =>
        actions.map(({ label, icon, tone, onPress }) => (
          <Press
            key={label}
            onPress={() => {
              row.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: theme[tone].fill }]}
          >
            <Icon name={icon} color="onFill" />
            <Text size={12} weight={600} color="onFill">
              {label}
            </Text>
          </Press>
        ))
      }
    >
      <View style={{ backgroundColor: theme.page }}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ action: { width: 80, alignItems: 'center', justifyContent: 'center', gap: 2 } });
