import { max, range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getColorStep, getDayValue } from '../../../analysis/charts/standard/calendar';
import { getNextPeriodStart } from '../../../analysis/charts/standard/periods';
import { formatShortValue, formatValue } from '../../../analysis/charts/valueFormat';
import { useTheme } from '../../../theme';
import { DAY_MS, formatDay } from '../../../utils/formatDate';
import Touchable from '../../Touchable';
import { estimateTextWidth } from '../plotLayout';
import SvgLabel from '../SvgLabel';
import { buildRectPath } from './markPaths';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const HEADER_HEIGHT = 20;
const MAX_VALUE_FONT_SIZE = 12;
const MAX_VALUE_LENGTH = 4;

const countLeadingCells = (month) => (new Date(month).getUTCDay() + 6) % 7;
const countDays = (month) => (getNextPeriodStart('month', month) - month) / DAY_MS;

export function countWeeks(month) {
  return Math.ceil((countLeadingCells(month) + countDays(month)) / 7);
}

function listCells(model, month, { cellWidth, cellHeight, top }) {
  const cellFormat = {
    ...model.valueFormat,
    prefix: '',
    suffix: model.valueFormat.suffix === '%' ? '%' : '',
  };
  return range(countDays(month)).map((dayIndex) => {
    const day = month + dayIndex * DAY_MS;
    const value = getDayValue(model, day);
    const position = countLeadingCells(month) + dayIndex;
    return {
      day,
      value,
      step: value === null ? null : getColorStep(model, value),
      label: value === null ? '' : formatShortValue(value, cellFormat, MAX_VALUE_LENGTH),
      x: (position % 7) * cellWidth,
      y: top + Math.floor(position / 7) * cellHeight,
    };
  });
}

const CellLabels = ({ cells, cellWidth, cellHeight }) => {
  const { colors, onIntensityColors } = useTheme();
  const widthPerPoint = max(cells, ({ label }) => estimateTextWidth(label, 1));
  const valueFontSize = Math.min(MAX_VALUE_FONT_SIZE, (cellWidth - 7) / widthPerPoint);
  const dayFontSize = cellHeight < 40 ? 8 : 10;
  return cells.flatMap(({ day, step, label, x, y }, dayIndex) => {
    const fill = step === null ? colors.secondaryText : onIntensityColors[step];
    return [
      <SvgLabel key={day} x={x + 5} y={y + dayFontSize} fontSize={dayFontSize} fill={fill}>
        {String(dayIndex + 1)}
      </SvgLabel>,
      label ? (
        <SvgLabel
          key={`${day}-value`}
          x={x + cellWidth / 2}
          y={y + cellHeight * 0.64}
          fontSize={valueFontSize}
          weight="semibold"
          textAnchor="middle"
          fill={fill}
        >
          {label}
        </SvgLabel>
      ) : null,
    ];
  });
};

/** The days of the month that starts at `month`. A day without a value is only outlined. */
const MonthGrid = ({ model, month, width, cellHeight, hasLabels = true, selectedDay, onSelectDay }) => {
  const { colors, intensityColors } = useTheme();
  const cellWidth = width / 7;
  const top = hasLabels ? HEADER_HEIGHT : 0;
  const height = top + countWeeks(month) * cellHeight;
  const cells = listCells(model, month, { cellWidth, cellHeight, top });
  const inset = hasLabels ? 1.5 : 0.75;
  const buildPath = (isIncluded) =>
    cells
      .filter(isIncluded)
      .map(({ x, y }) =>
        buildRectPath(x + inset, y + inset, cellWidth - 2 * inset, cellHeight - 2 * inset, inset * 4),
      )
      .join('');
  const layers = [
    { d: buildPath(({ step }) => step === null), fill: 'none', stroke: colors.border, strokeWidth: 0.75 },
    ...intensityColors.map((fill, index) => ({ d: buildPath(({ step }) => step === index), fill })),
    { d: buildPath(({ day }) => day === selectedDay), fill: 'none', stroke: colors.text, strokeWidth: 2 },
  ];

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {layers.map((layer, index) => (layer.d ? <Path key={index} {...layer} /> : null))}
          {hasLabels &&
            WEEKDAY_NAMES.map((name, index) => (
              <SvgLabel
                key={name}
                x={(index + 0.5) * cellWidth}
                y={HEADER_HEIGHT / 2 - 1}
                textAnchor="middle"
              >
                {name}
              </SvgLabel>
            ))}
          {hasLabels && <CellLabels cells={cells} cellWidth={cellWidth} cellHeight={cellHeight} />}
        </Svg>
      </View>
      {onSelectDay &&
        cells.map(({ day, value, x, y }) => (
          <Touchable
            key={day}
            aria-label={`${formatDay(day)}, ${value === null ? 'no value' : formatValue(value, model.valueFormat)}`}
            aria-selected={day === selectedDay}
            onPress={() => onSelectDay(day)}
            style={[styles.target, { left: x, top: y, width: cellWidth, height: cellHeight }]}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  target: { position: 'absolute' },
});

export default MonthGrid;
