// Draws the messages of lib/flash.
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps, type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Press } from './press';
import { Text } from './text';

const LOOKS = {
  done: { icon: 'check-circle', tone: 'neutral', action: 'Open' },
  failed: { icon: 'error', tone: 'danger', action: 'Try again' },
  news: { icon: 'chat', tone: 'primary', action: 'Open' },
} as const;

function Toast({ message }: MessageComponentProps) {
  const { type, onPress } = message as MessageOptions;
  const { icon, tone, action } = LOOKS[type === 'danger' ? 'failed' : type === 'info' ? 'news' : 'done'];
  const look = { marginTop: useSafeAreaInsets().top + 8, backgroundColor: useTheme()[tone].fill };
  const press = () => {
    hideMessage();
    onPress?.();
  };
  return (
    <View role="alert">
      <Press onPress={press} style={[styles.toast, look]}>
        <Icon name={icon} color="onFill" />
        <Text size={14} weight={500} color="onFill" numberOfLines={4} style={styles.words}>
          {[message.message, message.description].filter(Boolean).join('\n')}
        </Text>
        {onPress && (
          <Text size={14} weight={700} color="onFill">
            {action}
          </Text>
        )}
      </Press>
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
