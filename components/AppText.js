import { Text } from 'react-native';

import { useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/tokens';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };
// iOS shrinks the font but not a fixed line height. In a frame that rounding has left a fraction
// too low, such text never fits and ends at 4 points.
const NATURAL_LINE_HEIGHT = { lineHeight: null };

/** `variant` is a key of `theme.typography` and `color` a key of `theme.colors`. */
const AppText = ({ variant = 'body', color = 'text', isTabular = false, style, ...textProps }) => {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike `View`, `Text` does not translate `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && TABULAR_FIGURES,
        style,
        textProps.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
