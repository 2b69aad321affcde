// An initial in a tinted circle, with a member's status as a ringed dot.
import { StyleSheet, View } from 'react-native';
import { STATUS_LOOKS } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { MemberStatus } from '@/shared/model';
import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  /** A name with no letter in it, such as a phone number, gets a silhouette. */
  name: string | null | undefined;
  size?: number;
  tone?: Tone;
  status?: MemberStatus;
}

export function Avatar({ name, size = 44, tone = 'primary', status }: AvatarProps) {
  const theme = useTheme();
  const initial = name?.match(/\p{L}/u)?.[0].toUpperCase();
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: theme[tone].tint };
  return (
    <View aria-hidden style={[styles.circle, circle]}>
      {initial ? (
        <Text size={Math.round(size * 0.41)} weight={700} color={tone} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.52} color={tone} />
      )}
      {status && (
        <View
          style={[styles.dot, { backgroundColor: theme[STATUS_LOOKS[status].tone].base, borderColor: theme.surface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', right: -1, bottom: -1, width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
