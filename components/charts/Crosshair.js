import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../theme';

/** A vertical rule at pixel `x` with a dot for each of `points`, `{ y, color }`, in an `Svg` of its own. */
const Crosshair = ({ layout, x, points }) => {
  const { colors } = useTheme();
  return (
    <Svg width={layout.width} height={layout.height} style={styles.layer}>
      <Line x1={x} x2={x} y1={layout.top} y2={layout.bottom} stroke={colors.icon} strokeWidth={1} />
      {points.map(({ y, color }, index) => (
        <Circle key={index} cx={x} cy={y} r={4.5} fill={color} stroke={colors.card} strokeWidth={2} />
      ))}
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

export default Crosshair;
