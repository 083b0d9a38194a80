import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { getAverageColor } from './priceColors';
import { buildCandlePath, buildLinePaths } from './pricePaths';

const LINE_STYLE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };

const PriceLine = ({ series, scene, strokeWidth }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  const { linePath, fillPath } = buildLinePaths(scene, series, series.prices, { hasFill: true });
  const { top, bottom } = scene.layout;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={top} y2={bottom}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={fillPath} fill={`url(#${gradientId})`} />
      <Path
        testID="price-line"
        d={linePath}
        stroke={colors.primary}
        strokeWidth={strokeWidth}
        {...LINE_STYLE}
      />
    </>
  );
};

// Rising candles are hollow and falling ones solid, so that colour is not the only cue.
const Candles = ({ scene }) => {
  const { colors } = useTheme();
  const risingPath = buildCandlePath(
    scene,
    scene.candles.filter(({ open, close }) => close >= open),
  );
  const fallingPath = buildCandlePath(
    scene,
    scene.candles.filter(({ open, close }) => close < open),
  );
  return (
    <>
      {risingPath ? (
        <Path testID="rising-candles" d={risingPath} stroke={colors.success} fill={colors.card} />
      ) : null}
      {fallingPath ? (
        <Path testID="falling-candles" d={fallingPath} stroke={colors.error} fill={colors.error} />
      ) : null}
    </>
  );
};

/** The prices and moving averages of a live chart, for a scene from priceScenes.js. */
const PriceMarks = ({ model: { series, averages }, scene }) => {
  const theme = useTheme();
  // A thinner line keeps the detail of a history with several points to a pixel.
  const strokeWidth = scene.indexes.length > scene.layout.width ? 1.5 : 2;
  return (
    <>
      {scene.candles ? (
        <Candles scene={scene} />
      ) : (
        <PriceLine series={series} scene={scene} strokeWidth={strokeWidth} />
      )}
      {averages.map(({ label, values }, index) => {
        const linePath = values && buildLinePaths(scene, series, values).linePath;
        return linePath ? (
          <Path
            key={label}
            testID="average-line"
            d={linePath}
            stroke={getAverageColor(theme, index)}
            strokeWidth={1.5}
            {...LINE_STYLE}
          />
        ) : null;
      })}
    </>
  );
};

export default memo(
  PriceMarks,
  (previous, next) => previous.model === next.model && previous.scene.marksKey === next.scene.marksKey,
);
