import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';

/** A translucent band over the bars of the key at index `selection`. */
const ColumnCursor = ({ layout, selection }) => {
  const styles = useStyles();
  const left = Math.max(layout.left, layout.xScale(selection));
  const right = Math.min(layout.right, layout.xScale(selection + 1));
  if (right <= left) return null;
  return <View style={[styles.band, { left, width: Math.max(2, right - left), height: layout.bottom }]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: 0,
    borderRadius: 4,
    backgroundColor: colors.primary,
    opacity: 0.16,
    pointerEvents: 'none',
  },
}));

export default ColumnCursor;
