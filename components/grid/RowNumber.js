import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import { ROW_HEIGHT } from './gridLayout';

/** The pinned cell before a row. `number` is undefined while the row loads. */
const RowNumber = ({ number, top, isStriped, isHighlighted }) => {
  const styles = useStyles();
  return (
    <View style={[selectStyles(styles, 'cell', { striped: isStriped, highlighted: isHighlighted }), { top }]}>
      <AppText
        variant={isHighlighted ? 'captionStrong' : 'caption'}
        color={isHighlighted ? 'primary' : 'secondaryText'}
        isTabular
        numberOfLines={1}
      >
        {number && formatInteger(number)}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  striped: { backgroundColor: colors.stripe },
  highlighted: { backgroundColor: colors.tint },
}));

export default memo(RowNumber);
