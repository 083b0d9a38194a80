import { useMemo } from 'react';

import { buildRangeCondition } from '../../../analysis/charts/standard/dimension';
import {
  buildLeapDayAxis,
  DAY_COUNT,
  formatLeapDay,
  getDateInYear,
} from '../../../analysis/charts/standard/leapCalendar';
import { useConfigChoice } from '../../../hooks/useConfigChoice';
import { useTheme } from '../../../theme';
import ChartLegend from '../ChartLegend';
import InteractivePlot from '../InteractivePlot';
import LineCursor from './LineCursor';
import LineMarks from './LineMarks';
import { createLinePlot, findIndexAt } from './linePlot';
import { getMutedColor, getSeriesColor } from './markColors';

const MAX_ZOOM_SCALE = 40;

// The series run from the latest year back, so the latest selected year takes the first colour.
function listLines({ series }, theme, selectedYears) {
  const coloredYears = series.map(({ name }) => name).filter((year) => selectedYears.includes(year));
  return series.map((item) => {
    const colorIndex = coloredYears.indexOf(item.name);
    if (colorIndex < 0) return { ...item, color: getMutedColor(theme), strokeWidth: 0.75, isMuted: true };
    return { ...item, color: getSeriesColor(theme, colorIndex), strokeWidth: colorIndex === 0 ? 2.5 : 1.25 };
  });
}

function createPlot({ dateColumn, valueFormat }, lines) {
  // A search holds one date, so the button opens that of the latest selected year.
  function describeX(day) {
    const { name: year } = lines.find((line) => !line.isMuted && findIndexAt(line, day) >= 0);
    const date = getDateInYear(Number(year), day);
    return {
      title: lines.length === 1 ? `${formatLeapDay(day)} ${year}` : formatLeapDay(day),
      actionLabel: lines.length === 1 ? undefined : `Show rows (${year})`,
      rows: { conditions: [buildRangeCondition(dateColumn, date, date)] },
    };
  }
  return createLinePlot({
    lines,
    xDomain: [1, DAY_COUNT],
    valueFormat,
    maxZoomScale: MAX_ZOOM_SCALE,
    buildXAxis: buildLeapDayAxis,
    describeX,
  });
}

const YearlyChart = ({ onChangeConfig, ...rendererProps }) => {
  const { model, mode } = rendererProps;
  const theme = useTheme();
  const [selectedYears, setSelectedYears] = useConfigChoice(model, 'selectedYears', onChangeConfig);
  const lines = useMemo(() => listLines(model, theme, selectedYears), [model, theme, selectedYears]);
  const plot = useMemo(() => createPlot(model, lines), [model, lines]);
  const items = lines.map(({ name, color, isMuted }) => ({ label: name, color, isSelected: !isMuted }));

  // One year always stays selected. When the colours run out, the last of the selected years gives way.
  function handleToggle(index) {
    const year = lines[index].name;
    const otherYears = selectedYears.filter((selectedYear) => selectedYear !== year);
    if (lines[index].isMuted) setSelectedYears([year, ...otherYears].slice(0, theme.seriesColors.length));
    else if (otherYears.length > 0) setSelectedYears(otherYears);
  }

  const selectedItems = items.filter(({ isSelected }) => isSelected);
  const otherItems =
    selectedItems.length < items.length ? [{ label: 'Other years', color: getMutedColor(theme) }] : [];
  const legend =
    mode === 'export' ? (
      <ChartLegend items={[...selectedItems, ...otherItems]} />
    ) : (
      items.length > 1 && <ChartLegend items={items} onToggle={handleToggle} />
    );
  return (
    <InteractivePlot {...rendererProps} plot={plot} Marks={LineMarks} Cursor={LineCursor} legend={legend} />
  );
};

export default YearlyChart;
