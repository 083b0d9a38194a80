import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { lightTheme } from '../../theme/tokens';
import AppText from '../AppText';

const MAX_FONT_SCALE = 1.2;

function getBallColors(tone, { colors, intensityColors, onIntensityColors }) {
  if (typeof tone === 'number') return [intensityColors[tone], onIntensityColors[tone]];
  if (tone === 'bonus') return [colors.warning, lightTheme.colors.text];
  if (tone === 'white') return [lightTheme.colors.card, lightTheme.colors.text];
  return tone === 'tint' ? [colors.tint, colors.text] : [colors.primary, colors.onPrimary];
}

/** `tone` is 'main', 'bonus', 'tint', 'white', or an index of `theme.intensityColors`. */
const Ball = ({ number, tone = 'main', size = 34 }) => {
  const [backgroundColor, color] = getBallColors(tone, useTheme());
  const fontSize = Math.round(size * (number > 99 ? 0.36 : 0.42));
  return (
    <View style={[styles.ball, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <AppText
        variant="statistic"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ color, fontSize, lineHeight: fontSize + 4 }}
      >
        {number}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: 'inset 0px -3px 4px rgba(0, 0, 0, 0.12), inset 0px 2px 3px rgba(255, 255, 255, 0.22)',
  },
});

export default Ball;
