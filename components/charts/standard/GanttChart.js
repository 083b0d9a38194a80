import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { formatKey } from '../../../analysis/charts/standard/dimension';
import { getTaskGroupIndex } from '../../../analysis/charts/standard/tasks';
import { useSelection } from '../../../hooks/useSelection';
import { useZoom } from '../../../hooks/useZoom';
import { useTheme } from '../../../theme';
import { DAY_MS, getLocalToday } from '../../../utils/formatDate';
import { createZoomGestures } from '../chartGestures';
import ChartLegend from '../ChartLegend';
import ZoomControls from '../ZoomControls';
import { getExportRows, getTaskDomain, layOutGantt } from './ganttLayout';
import { InvalidTaskRow, TaskRow } from './GanttRows';
import { buildTaskPath, GanttAxis } from './GanttTrack';
import { getMutedColor, getSeriesColor } from './markColors';
import PagedList from './PagedList';

const CARD_PAGE_SIZE = 15;
const INVALID_PAGE_SIZE = 5;

const THUMBNAIL_TASK_COUNT = 8;
const MIN_REPEATED_AXIS_ROW_COUNT = 7;
const MIN_ZOOM_SCALE = 8;
const MIN_VISIBLE_MS = 5 * DAY_MS;

function listLegendItems({ groups }, theme, hasToday) {
  const colorCount = theme.seriesColors.length;
  const items = (groups?.keys ?? [])
    .slice(0, colorCount)
    .map((key, index) => ({ label: formatKey(groups.dimension, key), color: getSeriesColor(theme, index) }));
  if (groups?.keys.length > colorCount) items.push({ label: 'Others', color: getMutedColor(theme) });
  if (hasToday) items.push({ label: 'Today', color: theme.colors.warning });
  return items;
}

const GanttThumbnail = ({ model, layout, height }) => {
  const theme = useTheme();
  const rowCount = Math.min(THUMBNAIL_TASK_COUNT, model.tasks.length);
  const rowHeight = height / Math.max(4, rowCount);
  return (
    <Svg width={layout.width} height={height}>
      {range(rowCount).map((index) => {
        const task = model.tasks[Math.floor((index * model.tasks.length) / rowCount)];
        const path = buildTaskPath(task, layout, (index + 0.5) * rowHeight, rowHeight * 0.75);
        return <Path key={index} d={path} fill={getSeriesColor(theme, getTaskGroupIndex(model, task))} />;
      })}
    </Svg>
  );
};

const GanttChart = ({ model, mode, width, height, pageIndex, onShowRows }) => {
  const theme = useTheme();
  const { tasks, invalidTasks } = model;
  const [today] = useState(getLocalToday);
  const [selection, toggleSelection] = useSelection(model);
  const [minDate, maxDate] = getTaskDomain(model);
  const zoom = useZoom(Math.max(MIN_ZOOM_SCALE, (maxDate - minDate) / MIN_VISIBLE_MS));
  const layout = useMemo(
    () => layOutGantt(model, { mode, width, today, domain: zoom.getVisibleDomain(getTaskDomain(model)) }),
    [model, mode, width, today, zoom],
  );
  if (mode === 'thumbnail') return <GanttThumbnail model={model} layout={layout} height={height} />;

  // The invalid tasks follow the valid ones.
  function renderRow(index) {
    const task = tasks[index] ?? invalidTasks[index - tasks.length];
    const onShowRow = onShowRows && (() => onShowRows({ rowIndex: model.rowIndexes[task.position] }));
    const rowProps = { model, task, mode, layout, onShowRow };
    if (task.problem) return <InvalidTaskRow {...rowProps} />;
    return <TaskRow {...rowProps} isSelected={selection === index} onPress={() => toggleSelection(index)} />;
  }

  const hasTasks = tasks.length > 0;
  const axis = hasTasks && <GanttAxis layout={layout} />;
  const legendItems = listLegendItems(model, theme, today >= minDate && today <= maxDate);
  const legend = hasTasks && legendItems.length > 0 && <ChartLegend items={legendItems} />;
  if (mode === 'card') {
    // A card scrolls with its screen, so a long one repeats the axis at its foot.
    const renderTaskRow = (index) => {
      const endsPage = index === tasks.length - 1 || (index + 1) % CARD_PAGE_SIZE === 0;
      return (
        <>
          {renderRow(index)}
          {endsPage && index % CARD_PAGE_SIZE >= MIN_REPEATED_AXIS_ROW_COUNT && axis}
        </>
      );
    };
    return (
      <View>
        {legend}
        {axis}
        <PagedList
          mode={mode}
          itemCount={tasks.length}
          pageSize={CARD_PAGE_SIZE}
          renderItem={renderTaskRow}
        />
        <PagedList
          mode={mode}
          itemCount={invalidTasks.length}
          pageSize={INVALID_PAGE_SIZE}
          renderItem={(index) => renderRow(tasks.length + index)}
        />
      </View>
    );
  }

  const list = (
    <PagedList
      mode={mode}
      itemCount={tasks.length + invalidTasks.length}
      pageSize={layout.pageSize}
      pageIndex={pageIndex}
      renderItem={renderRow}
    />
  );
  if (mode === 'export') {
    return (
      <View>
        {legend}
        {axis}
        {list}
      </View>
    );
  }

  const { pinch, pan } = createZoomGestures(zoom, { left: layout.nameWidth, right: width });
  return (
    <View style={{ height }}>
      {axis}
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          {list}
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <View style={styles.fill}>{legend}</View>
        {hasTasks && <ZoomControls zoom={zoom} />}
      </View>
    </View>
  );
};

export function countGanttPages(model) {
  return Math.ceil((model.tasks.length + model.invalidTasks.length) / getExportRows(model).pageSize);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center' },
});

export default GanttChart;
