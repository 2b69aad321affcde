// Draws the messages of lib/flash.
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Text } from './text';

function Toast({ message }: MessageComponentProps) {
  const theme = useTheme();
  const failed = message.type === 'danger';
  const look = { marginTop: useSafeAreaInsets().top + 8, backgroundColor: theme[failed ? 'danger' : 'neutral'].fill };
  return (
    <View role="alert" style={[styles.toast, look]}>
      <Icon name={failed ? 'error' : 'check-circle'} color="onFill" />
      <Text size={14} weight={500} color="onFill" style={styles.words}>
        {message.message}
      </Text>
      {'onPress' in message && Boolean(message.onPress) && (
        <Text size={14} weight={700} color="onFill">
          Try again
        </Text>
      )}
    </View>
  );
}

export const FlashHost = () => (
  <View pointerEvents="box-none" style={styles.host}>
    <FlashMessage position="top" MessageComponent={Toast} />
  </View>
);

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, alignSelf: 'center', width: '92%', maxWidth: 440 },
  toast: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14, borderRadius: 12 },
  words: { flex: 1 },
});
