import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

/** Chips in one scrolling line, or on several lines with `isWrapped`. */
const ChipRow = ({ isWrapped, contentStyle, children }) =>
  isWrapped ? (
    <View style={[styles.row, styles.wrapped, contentStyle]}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.row, contentStyle]}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
});

export default ChipRow;
