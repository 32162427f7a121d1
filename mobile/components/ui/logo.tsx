import Svg, { Path } from 'react-native-svg';
import { BUTA_PATH } from '@/constants/brand';
import { useThemeColor } from './theme-color';

export function Logo({ size }: { size: number }) {
  const color = useThemeColor('accent');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={BUTA_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
