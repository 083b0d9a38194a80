import { Text } from 'react-native-svg';

import { useTheme } from '../../theme';
import { AXIS_FONT_SIZE } from './plotLayout';

/** Text inside an `Svg`, centred vertically on `y`. `weight` is a key of `theme.fonts`. */
const SvgLabel = ({ y, fontSize = AXIS_FONT_SIZE, weight = 'regular', fill, ...textProps }) => {
  const { colors, fonts } = useTheme();
  return (
    <Text
      y={y + fontSize * 0.36}
      fontSize={fontSize}
      fontFamily={fonts[weight]}
      fill={fill ?? colors.secondaryText}
      {...textProps}
    />
  );
};

export default SvgLabel;
