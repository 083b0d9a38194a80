import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import BaseTextInput from './BaseTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchBox = ({ label, value, onChangeText }) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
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

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { paddingHorizontal: spacing.md },
}));

export default SearchBox;
