import { startTransition, useOptimistic } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** The controlled, themed input inside `TextField` and `SearchBox`. Other props go to `TextInput`. */
const BaseTextInput = ({ value, onChangeText, style, ...inputProps }) => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // Inside an `Overlay`, `value` arrives one commit after the keystroke. `TextInput` would write the
  // old text to the native view in between, which moves the caret and ends an IME composition.
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function handleChangeText(text) {
    startTransition(() => setDisplayedValue(text));
    onChangeText(text);
  }

  return (
    <TextInput
      value={displayedValue}
      onChangeText={handleChangeText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default BaseTextInput;
