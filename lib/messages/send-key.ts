// At a keyboard, Enter sends and Shift+Enter starts a new line. On a touch screen Enter is only a new line.
import type { TextInputKeyPressEvent } from 'react-native';

export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && matchMedia('(hover: hover)').matches;
}
