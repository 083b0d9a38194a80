import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

const WIDTH = 14;

/** Shades the right edge while columns are hidden beyond it. `maxScrollX` is the offset of the last. */
const OverflowShadow = ({ scrollX, maxScrollX }) => {
  const { isDark } = useTheme();
  const opacity = scrollX.interpolate({
    inputRange: [maxScrollX - WIDTH, maxScrollX],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.shadow, { opacity }]}>
      <LinearGradient
        colors={['rgba(0, 0, 0, 0)', `rgba(0, 0, 0, ${isDark ? 0.35 : 0.09})`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  shadow: { position: 'absolute', top: 0, right: 0, bottom: 0, width: WIDTH, pointerEvents: 'none' },
});

export default memo(OverflowShadow);
