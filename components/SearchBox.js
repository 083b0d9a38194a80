import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchBox = ({ label, value, onChangeText }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="icon"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default SearchBox;
