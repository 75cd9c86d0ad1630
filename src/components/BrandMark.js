import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '~theme';

const BrandMark = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Rect width={64} height={64} rx={15} fill={colors.accent} />
      <Path
        d="M32 52V34L18 15M32 34l14-19"
        stroke={colors.header}
        strokeWidth={12}
      />
      <Path
        d="M32 51V34M29 30 19 16.4M35 30l10-13.6"
        stroke={colors.onHeader}
        strokeWidth={1.8}
        strokeDasharray="3.5 3.2"
      />
    </Svg>
  );
};

export default BrandMark;
