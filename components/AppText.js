import { Text } from 'react-native';

import { useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/tokens';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `theme.typography` and `color` a key of `theme.colors`. */
const AppText = ({ variant = 'body', color = 'text', isTabular = false, style, ...textProps }) => {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, isTabular && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
};

export default AppText;
