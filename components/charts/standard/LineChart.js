import { useMemo } from 'react';

import { buildNumberAxis, buildTimeAxis } from '../../../analysis/charts/axes';
import { buildKeyCondition, formatKey } from '../../../analysis/charts/standard/dimension';
import { formatShortValue, getValueFormat } from '../../../analysis/charts/valueFormat';
import { useConfigChoice } from '../../../hooks/useConfigChoice';
import { useTheme } from '../../../theme';
import ChartLegend from '../ChartLegend';
import InteractivePlot from '../InteractivePlot';
import LineCursor from './LineCursor';
import LineMarks from './LineMarks';
import { createLinePlot, findLastValueIndex } from './linePlot';
import { getSeriesColor } from './markColors';

const MAX_END_LABEL_COUNT = 4;
const MAX_END_LABEL_LENGTH = 8;
const [MIN_YEAR, MAX_YEAR] = [1000, 2999];

const hasShortNames = ({ series }) =>
  series.length <= MAX_END_LABEL_COUNT && series.every(({ name }) => name.length <= MAX_END_LABEL_LENGTH);

const formatLastValue = (series) =>
  formatShortValue(series.yValues[findLastValueIndex(series)], series.valueFormat, MAX_END_LABEL_LENGTH);

function listLines(model, theme, hiddenNames) {
  const lines = model.series.map((series, index) => ({ ...series, color: getSeriesColor(theme, index) }));
  if (lines.length === 1) return [{ ...lines[0], hasFill: true, endLabel: formatLastValue(lines[0]) }];
  if (hasShortNames(model)) return lines.map((line) => ({ ...line, endLabel: line.name }));
  const visibleLines = lines.filter(({ name }) => !hiddenNames?.includes(name));
  return visibleLines.length > 0 ? visibleLines : lines;
}

function createXAxisBuilder({ dimension: { column }, xDomain }) {
  if (column.type === 'date') return buildTimeAxis;
  const isYear = xDomain.every((x) => Number.isInteger(x) && x >= MIN_YEAR && x <= MAX_YEAR);
  return (min, max) => buildNumberAxis(min, max, { ...getValueFormat(column), isYear });
}

function createPlot(model, lines) {
  const { dimension, xDomain, valueFormat, isLogScale } = model;
  // A lone line has no label of its own when the legend has hidden the others.
  const describeX = (x) => {
    const keyText = formatKey(dimension, x);
    const xText = dimension.column.type === 'date' ? keyText : `${dimension.column.name} ${keyText}`;
    return {
      title: lines.length === 1 && model.series.length > 1 ? `${lines[0].name} · ${xText}` : xText,
      rows: { conditions: [buildKeyCondition(dimension, x)] },
    };
  };
  return createLinePlot({
    lines,
    xDomain,
    valueFormat,
    isLogScale,
    buildXAxis: createXAxisBuilder(model),
    describeX,
  });
}

/** Draws a model from `buildLineModel`. */
const LineChart = ({ onChangeConfig, ...rendererProps }) => {
  const { model, mode } = rendererProps;
  const theme = useTheme();
  const [hiddenNames, setHiddenNames] = useConfigChoice(model, 'hiddenSeriesNames', onChangeConfig);
  const lines = useMemo(() => listLines(model, theme, hiddenNames), [model, theme, hiddenNames]);
  const plot = useMemo(() => createPlot(model, lines), [model, lines]);

  const items = model.series.map(({ name }, index) => ({
    label: name,
    color: getSeriesColor(theme, index),
    isSelected: lines.some((line) => line.name === name),
  }));

  function handleToggle(toggledIndex) {
    const nextHiddenItems = items.filter(({ isSelected }, index) =>
      index === toggledIndex ? isSelected : !isSelected,
    );
    // Hiding the last line brings all of them back.
    setHiddenNames(nextHiddenItems.length === items.length ? [] : nextHiddenItems.map(({ label }) => label));
  }

  const legend =
    mode === 'export' ? (
      <ChartLegend items={items.filter(({ isSelected }) => isSelected)} />
    ) : (
      <ChartLegend items={items} onToggle={handleToggle} />
    );
  return (
    <InteractivePlot
      {...rendererProps}
      plot={plot}
      Marks={LineMarks}
      Cursor={LineCursor}
      legend={items.length > 1 && !hasShortNames(model) && legend}
    />
  );
};

export default LineChart;
