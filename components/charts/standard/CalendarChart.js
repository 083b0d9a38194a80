import { bisectLeft } from 'd3-array';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getColorStep } from '../../../analysis/charts/standard/calendar';
import { formatShortValue } from '../../../analysis/charts/valueFormat';
import { useSelection } from '../../../hooks/useSelection';
import { useTheme } from '../../../theme';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { formatYear, MONTH_NAMES } from '../../../utils/formatDate';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import DayDetails from './DayDetails';
import MonthGrid, { countWeeks } from './MonthGrid';

const MONTHS_PER_YEAR = 12;
const MONTHS_PER_PAGE = 6;
const EXPORT_CELL_HEIGHT = 35;
const MAX_CELL_HEIGHT = 64;
const EXPORT_GAP = spacing.lg;

const formatMonthTitle = (month) => `${MONTH_NAMES[new Date(month).getUTCMonth()]} ${formatYear(month)}`;

// Each swatch is labelled with the lowest value that takes its colour.
const ColorKey = ({ model }) => {
  const { colors, intensityColors } = useTheme();
  return (
    <View aria-hidden style={styles.key}>
      {model.stepMinimums.map((value, index) => (
        <View key={index} style={styles.keyStep}>
          <View
            style={[
              styles.keySwatch,
              { backgroundColor: intensityColors[getColorStep(model, value)], borderColor: colors.border },
            ]}
          />
          <AppText variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatShortValue(value, model.valueFormat, 5)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const MonthSheet = ({ model, width, pageIndex }) => {
  const months = model.months.slice(pageIndex * MONTHS_PER_PAGE, (pageIndex + 1) * MONTHS_PER_PAGE);
  const columnCount = Math.min(2, model.months.length);
  const monthWidth = Math.floor((width - EXPORT_GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.calendar}>
      <View style={styles.sheet}>
        {months.map((month) => (
          <View key={month}>
            <AppText variant="labelStrong">{formatMonthTitle(month)}</AppText>
            <MonthGrid
              model={model}
              month={month}
              width={monthWidth}
              cellHeight={columnCount === 1 ? MAX_CELL_HEIGHT : EXPORT_CELL_HEIGHT}
            />
          </View>
        ))}
      </View>
      <ColorKey model={model} />
    </View>
  );
};

// The buttons skip months without data.
const MonthNavigation = ({ months, monthIndex, onChange }) => {
  const hasYears = months.length > MONTHS_PER_YEAR;
  const findIndexInYear = (yearOffset) => {
    const date = new Date(months[monthIndex]);
    const index = bisectLeft(months, date.setUTCFullYear(date.getUTCFullYear() + yearOffset));
    return yearOffset < 0 ? Math.min(monthIndex - 1, index) : Math.min(months.length - 1, index);
  };
  const renderButton = (icon, label, direction, getIndex) => (
    <IconButton
      icon={icon}
      size={icon.startsWith('play') ? 16 : 22}
      label={label}
      disabled={!(monthIndex + direction in months)}
      onPress={() => onChange(months[getIndex()])}
    />
  );
  return (
    <View style={styles.navigation}>
      {hasYears && renderButton('play-back', 'Previous year', -1, () => findIndexInYear(-1))}
      {renderButton('chevron-back', 'Previous month', -1, () => monthIndex - 1)}
      <AppText variant="labelStrong" aria-live="polite" style={styles.month}>
        {formatMonthTitle(months[monthIndex])}
      </AppText>
      {renderButton('chevron-forward', 'Next month', 1, () => monthIndex + 1)}
      {hasYears && renderButton('play-forward', 'Next year', 1, () => findIndexInYear(1))}
    </View>
  );
};

const CalendarChart = ({ model, mode, width, height, pageIndex, onShowRows }) => {
  const { months } = model;
  const [chosenMonth, setChosenMonth] = useState(null);
  const monthIndex = months.includes(chosenMonth) ? months.indexOf(chosenMonth) : months.length - 1;
  const month = months[monthIndex];
  const [selectedDay, toggleDay] = useSelection(month);

  if (mode === 'thumbnail')
    return (
      <MonthGrid
        model={model}
        month={month}
        width={width}
        cellHeight={height / countWeeks(month)}
        hasLabels={false}
      />
    );
  if (mode === 'export') return <MonthSheet model={model} width={width} pageIndex={pageIndex} />;

  const fittingHeight = mode === 'fullScreen' ? height / 9 : width / 8;
  const cellHeight = Math.floor(Math.max(MIN_TARGET_SIZE, Math.min(MAX_CELL_HEIGHT, fittingHeight)));
  const content = (
    <View style={styles.calendar}>
      <View>
        <MonthNavigation months={months} monthIndex={monthIndex} onChange={setChosenMonth} />
        <MonthGrid
          model={model}
          month={month}
          width={width}
          cellHeight={cellHeight}
          selectedDay={selectedDay}
          onSelectDay={toggleDay}
        />
      </View>
      {selectedDay !== null && <DayDetails model={model} day={selectedDay} onShowRows={onShowRows} />}
      <ColorKey model={model} />
    </View>
  );
  return mode === 'fullScreen' ? <ScrollView style={{ height }}>{content}</ScrollView> : content;
};

export function countCalendarPages({ months }) {
  return Math.ceil(months.length / MONTHS_PER_PAGE);
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  sheet: { flexDirection: 'row', flexWrap: 'wrap', columnGap: EXPORT_GAP, rowGap: spacing.md },
  navigation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  month: { flex: 1, textAlign: 'center' },
  key: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  keyStep: { width: 50, gap: 2 },
  keySwatch: { height: 10, borderRadius: 3, borderWidth: 1 },
});

export default CalendarChart;
