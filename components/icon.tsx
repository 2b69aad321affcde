// Glyphs, bare or on a tinted tile. They are decoration: the control around one carries the label.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_GRID, type IconName, ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { type Ink, useInk, useTheme } from '@/hooks/use-theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
  /** A colour from the theme that is not an ink, such as an accent's `base`. */
  paint?: string;
}

export function Icon({ name, size = 20, color = 'muted', paint }: IconProps) {
  const ink = useInk(color);
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size} viewBox={`0 0 ${ICON_GRID} ${ICON_GRID}`}>
        <Path d={ICONS[name]} fill={paint ?? ink} />
      </Svg>
    </View>
  );
}

export function IconTile({ name, tone = 'primary', size = 36 }: { name: IconName; tone?: Tone; size?: number }) {
  const shape = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: useTheme()[tone].tint };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size * 0.52} color={tone} />
    </View>
  );
}
