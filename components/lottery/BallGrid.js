import { StyleSheet, View } from 'react-native';

import { listPoolNumbers } from '../../analysis/lottery/game';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import Touchable from '../Touchable';
import Ball from './Ball';

const MAX_COLUMN_COUNT = 10;
const MAX_BALL_SIZE = 52;
const BALL_GAP = 6;
// Using part of the card's padding makes room for one more column on a phone.
const OVERHANG = spacing.sm + 1;

/** Every number of `pool` as a button. `describeBall(number)` gives `{ tone, label, isSelected }`. */
const BallGrid = ({ pool, describeBall, onPress }) => {
  const width = useCardContentWidth() + 2 * OVERHANG;
  const fittingCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / MIN_TARGET_SIZE));
  // The ten digits of a digit game read best as two rows of five.
  const columnCount = Math.min(fittingCount, Math.ceil(pool.size / Math.ceil(pool.size / fittingCount)));
  const cellWidth = Math.floor(width / columnCount);
  const size = Math.min(MAX_BALL_SIZE, cellWidth - BALL_GAP);
  return (
    <View style={[styles.grid, { width: cellWidth * columnCount + 1 }]}>
      {listPoolNumbers(pool).map((number) => {
        const { tone, label, isSelected } = describeBall(number);
        return (
          <Touchable
            key={number}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onPress(number)}
            style={[styles.cell, { width: cellWidth, height: size + BALL_GAP }]}
          >
            <Ball number={number} tone={tone} size={size} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});

export default BallGrid;
