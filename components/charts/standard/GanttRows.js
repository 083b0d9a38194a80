import { View } from 'react-native';

import {
  describeTaskProblem,
  getTaskGroupIndex,
  getTaskGroupName,
  getTaskName,
} from '../../../analysis/charts/standard/tasks';
import { createThemedStyles, useTheme } from '../../../theme';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { DAY_MS } from '../../../utils/formatDate';
import { formatRoundedNumber } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import { formatTaskDates } from './ganttLayout';
import GanttTrack from './GanttTrack';
import { getSeriesColor } from './markColors';
import MarkRow from './MarkRow';

const HOUR_MS = 3_600_000;

function formatDuration({ start, barEnd }) {
  const durationMs = barEnd - start;
  if (durationMs === 0) return 'Milestone';
  const [count, unit] = durationMs >= DAY_MS ? [durationMs / DAY_MS, 'day'] : [durationMs / HOUR_MS, 'hour'];
  return `${formatRoundedNumber(count)} ${unit}${count === 1 ? '' : 's'}`;
}

/** A task's name beside its track. */
export const TaskRow = ({ model, task, mode, layout, isSelected, onPress, onShowRow }) => {
  const styles = useStyles();
  const theme = useTheme();
  const name = getTaskName(model, task);
  const groupName = getTaskGroupName(model, task);
  const dates = formatTaskDates(task);

  const readout = isSelected && {
    title: [name, groupName].filter(Boolean).join(' · ') + `\n${dates}`,
    value: formatDuration(task),
    actionLabel: 'Show row',
    onShowRows: onShowRow,
  };
  return (
    <MarkRow
      mode={mode}
      label={[name, groupName, dates].filter(Boolean).join(', ')}
      readout={readout}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant="caption"
        numberOfLines={layout.lineCount}
        maxFontSizeMultiplier={1.25}
        style={[styles.name, { width: layout.nameWidth }]}
      >
        {name}
      </AppText>
      <GanttTrack
        task={task}
        color={getSeriesColor(theme, getTaskGroupIndex(model, task))}
        layout={layout}
        height={layout.rowHeight}
        barHeight={Math.min(16, layout.rowHeight - 8)}
      />
      {layout.datesWidth > 0 && (
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.dates, { width: layout.datesWidth }]}
        >
          {formatTaskDates(task, { hasYears: false })}
        </AppText>
      )}
    </MarkRow>
  );
};

/** A task that cannot be drawn, in red with the reason. A tap opens its row for correction. */
export const InvalidTaskRow = ({ model, task, mode, layout, onShowRow }) => {
  const styles = useStyles();
  const text = `“${getTaskName(model, task)}” ${describeTaskProblem(task)}`;
  const content = (
    <>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText
        variant="caption"
        color="errorText"
        numberOfLines={mode === 'export' ? layout.lineCount : 4}

        style={styles.problem}
      >
        {text}
      </AppText>
    </>
  );
  if (mode === 'export' || !onShowRow)
    return <View style={[styles.invalid, { minHeight: layout.rowHeight }]}>{content}</View>;
  return (
    <Touchable aria-label={text} onPress={onShowRow} style={[styles.invalid, styles.invalidTarget]}>
      {content}
      <Icon name="chevron-forward" size={14} color="errorText" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingRight: spacing.xs },
  dates: { textAlign: 'right' },
  invalid: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  invalidTarget: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.errorTint,
  },
  problem: { flex: 1 },
}));
