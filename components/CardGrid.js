import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

const HALF_GAP = spacing.md / 2;

/** Lays its children out in rows of `columnCount` equal cells. */
const CardGrid = ({ columnCount = 2, children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});

export default CardGrid;
