// The product's mark.
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '@/constants/logo';

export const Logo = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={LOGO.ground} />
      <Path d={LOGO.cloud} fill="#FFFFFF" />
      <Path d={LOGO.voice} stroke={LOGO.ground} strokeWidth={3.2} strokeLinecap="round" />
    </Svg>
  </View>
);
