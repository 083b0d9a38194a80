import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { createValueParser, formatCell, isNumericType } from '../analysis/values';
import { useAdapters } from '../hooks/contexts';
import { DAY_MS } from '../utils/formatDate';
import IconButton from './IconButton';
import TextField from './TextField';

// iOS's number pads have no minus sign, and only the separator of the device's region.
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
const DATE_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

const DateButton = ({ label, column, text, onChangeText }) => {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const value = createValueParser(column)(text);
  const day = value === null ? null : Math.floor(value / DAY_MS) * DAY_MS;

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  // The picker changes the day and keeps the time.
  function handleConfirm(pickedDay) {
    setIsOpen(false);
    onChangeText(formatCell(value === null ? pickedDay : pickedDay + value - day, column));
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        size={20}
        label={`Choose a date for ${label}`}
        onPress={handleOpen}
      />
      <DatePicker
        isVisible={isOpen}
        value={day}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
};

/** A `TextField` for a value of `column`, with the keyboard of its type and a picker for a date. */
const ValueField = ({ column, label, value, onChangeText, ...fieldProps }) => {
  const isDate = column.type === 'date';
  const textKeyboard = isDate ? DATE_KEYBOARD : 'default';
  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChangeText}
      keyboardType={isNumericType(column.type) ? NUMBER_KEYBOARD : textKeyboard}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        isDate && <DateButton label={label} column={column} text={value} onChangeText={onChangeText} />
      }
      {...fieldProps}
    />
  );
};

export default ValueField;
