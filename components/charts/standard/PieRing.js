import { sum } from 'd3-array';
import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { formatKey } from '../../../analysis/charts/standard/dimension';
import { formatShare, MAX_ARC_COUNT } from '../../../analysis/charts/standard/pie';
import { formatShortValue } from '../../../analysis/charts/valueFormat';
import { useTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import ScrubArea from '../ScrubArea';
import { getSeriesColor } from './markColors';

const INNER_RADIUS_RATIO = 0.64;
const LAST_ARC_INDEX = MAX_ARC_COUNT - 1;
const DIMMED_OPACITY = 0.3;
const CENTRE_CHARACTER_WIDTH = 12.5;

// The slices from the seventh on share the last arc.
function listArcs({ values, total }) {
  const arcValues =
    values.length > MAX_ARC_COUNT
      ? [...values.slice(0, LAST_ARC_INDEX), sum(values.slice(LAST_ARC_INDEX))]
      : values;
  return pie()
    .sortValues(null)
    .value((value) => value / total)(arcValues);
}

function describeCentre(model, arcs, selection, maxLength) {
  const { dimension, keys, values, total, valueFormat } = model;
  if (selection === null) return { label: 'Total', value: formatShortValue(total, valueFormat, maxLength) };
  if (selection !== 'others')
    return { label: formatKey(dimension, keys[selection]), value: formatShare(values[selection], total) };
  return {
    label: formatCount(keys.length - LAST_ARC_INDEX, 'other'),
    value: formatShare(arcs[LAST_ARC_INDEX].data, total),
  };
}

/** The ring of a pie model. `selection` is a slice's index, 'others' for the shared arc, or null. */
const PieRing = ({ model, size, hasLabel, selection = null, onScrub, onTap }) => {
  const theme = useTheme();
  const arcs = listArcs(model);
  const radius = size / 2;
  const gapWidth = hasLabel ? 1.5 : 0.75;
  const buildArc = arc()
    .innerRadius(radius * INNER_RADIUS_RATIO)
    .outerRadius(radius - 1)
    .digits(2);
  const selectedArcIndex = selection === 'others' ? LAST_ARC_INDEX : Math.min(LAST_ARC_INDEX, selection);
  const centreWidth = size * INNER_RADIUS_RATIO * 0.88;
  const centre = describeCentre(model, arcs, selection, Math.floor(centreWidth / CENTRE_CHARACTER_WIDTH));

  function findSelection({ x, y }) {
    if (Math.hypot(x - radius, y - radius) < radius * INNER_RADIUS_RATIO * 0.8) return null;
    const angle = (Math.atan2(x - radius, radius - y) + 2 * Math.PI) % (2 * Math.PI);
    const index = Math.max(
      0,
      arcs.findIndex(({ endAngle }) => angle < endAngle),
    );
    return index === LAST_ARC_INDEX && model.keys.length > MAX_ARC_COUNT ? 'others' : index;
  }

  const ring = (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <G transform={`translate(${radius} ${radius})`}>
          {arcs.map(
            (item, index) =>
              item.value > 0 && (
                <Path
                  key={index}
                  testID="pie-arc"
                  d={buildArc(item)}
                  fill={getSeriesColor(theme, index)}
                  opacity={selection === null || index === selectedArcIndex ? 1 : DIMMED_OPACITY}
                  stroke={theme.colors.card}
                  strokeWidth={item.value < 1 ? gapWidth : 0}
                />
              ),
          )}
        </G>
      </Svg>
      {hasLabel && (
        <View style={styles.centre}>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
            style={[styles.text, { width: centreWidth * 0.9 }]}
          >
            {centre.label}
          </AppText>
          <AppText
            variant="statistic"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.text, { width: centreWidth }]}
          >
            {centre.value}
          </AppText>
        </View>
      )}
    </View>
  );
  if (!onTap) return ring;
  return (
    <ScrubArea
      label={model.summary}
      onScrub={(point) => onScrub(findSelection(point))}
      onTap={(point) => onTap(findSelection(point))}
    >
      {ring}
    </ScrubArea>
  );
};

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});

export default PieRing;
