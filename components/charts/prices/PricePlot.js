import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '../../../theme';
import PlotAxes from '../PlotAxes';
import PriceMarks from './PriceMarks';

const LatestPriceRule = ({ model, scene }) => {
  const { colors } = useTheme();
  const { layout, latestIndex, candles } = scene;
  const x = scene.getX(latestIndex) + scene.offsetX;
  const y = layout.yScale(model.series.prices[latestIndex]);
  return (
    <Svg width={layout.width} height={layout.height} style={styles.layer}>
      <Line x1={layout.left} x2={layout.right} y1={y} y2={y} stroke={colors.primary} strokeDasharray="3 4" />
      {!candles && <Circle cx={x} cy={y} r={8} fill={colors.primary} fillOpacity={0.2} />}
      {!candles && <Circle cx={x} cy={y} r={3.5} fill={colors.primary} />}
    </Svg>
  );
};

/** Draws a scene from priceScenes.js: its axes, its clipped marks and a rule at the latest price. */
const PricePlot = ({ model, scene }) => {
  const { layout, offsetX, clipRight, latestIndex } = scene;
  const { width, height, left } = layout;
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        <PlotAxes layout={layout} />
      </Svg>
      <View style={[styles.layer, styles.clip, { left, width: clipRight - left, height }]}>
        <Svg width={width} height={height} style={[styles.layer, { left: -left }]}>
          <G transform={`translate(${offsetX} 0)`}>
            <PriceMarks model={model} scene={scene} />
          </G>
        </Svg>
      </View>
      {latestIndex !== null && <LatestPriceRule model={model} scene={scene} />}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});

export default memo(PricePlot);
