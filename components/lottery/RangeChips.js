import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createYearRange, describeDateRange, FULL_RANGE, isSameRange } from '../../analysis/lottery/ranges';
import { spacing } from '../../theme/tokens';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateRangeSheet from './DateRangeSheet';

/** Chooses the draws to analyse. `latestDate` is null for a dataset without dates. */
const RangeChips = ({ config: { range, currentPoolsRange }, latestDate, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasDates = latestDate !== null;
  const choices = [
    currentPoolsRange && { label: 'Current pools', range: currentPoolsRange },
    { label: 'All draws', range: FULL_RANGE },
    hasDates && { label: 'Last 12 months', range: createYearRange(latestDate) },
  ].filter(Boolean);
  const selectedChoice = choices.find((choice) => isSameRange(choice.range, range));
  if (selectedChoice && choices.length === 1) return null;

  return (
    <View style={styles.container}>
      <ChipRow contentStyle={styles.chips}>
        {hasDates && (
          <Chip
            icon="calendar-outline"
            label={selectedChoice ? 'Dates' : describeDateRange(range)}
            isSelected={!selectedChoice}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            isSelected={choice === selectedChoice}
            onPress={() => onChange(choice.range)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <DateRangeSheet initialRange={range} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  container: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.gutter },
});

export default RangeChips;
