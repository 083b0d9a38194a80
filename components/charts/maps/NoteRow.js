import { View } from 'react-native';

import { formatCoordinate } from '../../../analysis/charts/maps/coordinates';
import { createThemedStyles, selectStyles } from '../../../theme';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { formatInteger } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import Touchable from '../../Touchable';

/** One note in full beside the number of its pin. It is a control when it has `onPress`. */
const NoteRow = ({ note, index, isSelected = false, onPress }) => {
  const styles = useStyles();
  const pinNumber = formatInteger(index + 1);
  const text = note.text || formatCoordinate(note.coordinate);
  const content = (
    <>
      <View style={styles.number}>
        <AppText variant="captionStrong" color="onPrimary" isTabular>
          {pinNumber}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="labelStrong">{note.title}</AppText>
        <AppText variant={onPress ? 'detail' : 'caption'} color="secondaryTextOnTint">
          {text}
        </AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={[styles.row, styles.staticRow]}>{content}</View>;
  return (
    <Touchable
      aria-label={`${pinNumber}. ${note.title}, ${text}`}
      aria-selected={isSelected}
      accessibilityHint="Shows the pin on the map"
      onPress={onPress}
      style={selectStyles(styles, 'row', { selectedRow: isSelected })}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  staticRow: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  selectedRow: { backgroundColor: colors.tint },
  number: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));

export default NoteRow;
