import { useState } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { MAX_FONT_SCALE } from '../theme/tokens';
import Field from './Field';

/** `trailing` is an element inside the box, such as an `IconButton`. Other props go to `TextInput`. */
const TextField = ({ label, hint, error, isInvalid, trailing, onBlur, ...inputProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} isInvalid={isInvalid} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
};

const useStyles = createThemedStyles(({ colors, fonts, spacing }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default TextField;
