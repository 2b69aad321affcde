// What every control is made of: it fades under a finger and gives a haptic tick.
import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { type Haptic, haptic } from '@/lib/device/haptics';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  feedback?: Haptic;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
}

export function Press({ onPress, feedback = 'light', style, hoverStyle, disabled, ...rest }: PressProps) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={() => {
        haptic(feedback);
        onPress?.();
      }}
      style={({ pressed }) => [
        style,
        hovered && !disabled && (hoverStyle ?? { opacity: 0.9 }),
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
