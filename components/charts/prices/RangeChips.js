import { View } from 'react-native';

import { PRICE_RANGES } from '../../../analysis/prices/priceRanges';
import { createThemedStyles, selectStyles } from '../../../theme';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import AppText from '../../AppText';
import Touchable from '../../Touchable';

/** Chooses `model.range`. The chips share the width, so that all six fit a small phone. */
const RangeChips = ({ model: { range, availableRanges }, onChangeConfig }) => {
  const styles = useStyles();
  if (!onChangeConfig || availableRanges.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Date range" style={styles.row}>
      {PRICE_RANGES.map(({ value, description }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={description}
          aria-checked={value === range}
          disabled={!availableRanges.includes(value)}
          onPress={() => onChangeConfig({ range: value })}
          style={styles.target}
        >
          <View style={selectStyles(styles, 'chip', { selected: value === range })}>
            <AppText
              variant="label"
              color={value === range ? 'onPrimary' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: { alignItems: 'center', paddingVertical: 6, borderRadius: radii.sheet },
  selected: { backgroundColor: colors.primary },
}));

export default RangeChips;
