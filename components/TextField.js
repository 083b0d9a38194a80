import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import BaseTextInput from './BaseTextInput';
import Field from './Field';

/** `trailing` is an element inside the box, such as an `IconButton`. Other props go to `TextInput`. */
const TextField = ({ label, hint, error, isInvalid, trailing, onBlur, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} isInvalid={isInvalid} isFocused={isFocused}>
      <BaseTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
};

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default TextField;
