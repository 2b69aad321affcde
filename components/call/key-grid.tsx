// The twelve telephone keys, in fixed rows of three.
import { StyleSheet, View } from 'react-native';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';

const ROWS = ['123', '456', '789', '*0#'];
const LETTERS = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

interface KeyGridProps {
  size: number;
  onKey: (key: string) => void;
  /** A long press on zero. */
  onPlus?: () => void;
}

export function KeyGrid({ size, onKey, onPlus }: KeyGridProps) {
  const theme = useTheme();
  const face = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: theme.dark ? theme.wash : theme.surface,
    boxShadow: theme.dark ? undefined : `0 1px 4px ${theme.neutral.line}`,
  };
  return (
    <View role="group" aria-label="Keys" style={{ gap: size * 0.14 }}>
      {ROWS.map((row) => (
        <View key={row} style={[styles.row, { gap: size * 0.28 }]}>
          {[...row].map((key) => (
            <Press
              key={key}
              aria-label={key}
              onPress={() => onKey(key)}
              onLongPress={key === '0' ? onPlus : undefined}
              style={[styles.key, face]}
            >
              <Text size={size < 64 ? 22 : 28} weight={300} allowFontScaling={false} selectable={false}>
                {key}
              </Text>
              {size >= 60 && /\d/.test(key) && (
                <Text
                  size={11}
                  weight={600}
                  color="muted"
                  allowFontScaling={false}
                  selectable={false}
                  style={styles.letters}
                >
                  {key === '0' && !onPlus ? '' : LETTERS[Number(key)]}
                </Text>
              )}
            </Press>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: { alignItems: 'center', justifyContent: 'center' },
  letters: { height: 15, marginTop: -4, letterSpacing: 1.2 },
});
