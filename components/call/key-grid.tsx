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
  const lettered = (key: string) => size >= 60 && /\d/.test(key);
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
            <View key={key}>
              <Press
                aria-label={key}
                onPress={() => onKey(key)}
                onLongPress={key === '0' ? onPlus : undefined}
                style={[styles.key, face, lettered(key) && styles.raised]}
              >
                <Text size={size < 64 ? 22 : 28} weight={300} allowFontScaling={false} selectable={false}>
                  {key}
                </Text>
              </Press>
              {/* Outside the button, whose name is the digit alone. */}
              {lettered(key) && (
                <View aria-hidden pointerEvents="none" style={styles.letters}>
                  <Text
                    center
                    size={11}
                    weight={600}
                    color="muted"
                    allowFontScaling={false}
                    selectable={false}
                    style={styles.spaced}
                  >
                    {key === '0' && !onPlus ? '' : LETTERS[Number(key)]}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: { alignItems: 'center', justifyContent: 'center' },
  raised: { paddingBottom: 11 },
  letters: { position: 'absolute', top: '50%', left: 0, right: 0, marginTop: 8 },
  spaced: { letterSpacing: 1.2 },
});
