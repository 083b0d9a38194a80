import { useState } from 'react';

import { useAdapters } from '../hooks/contexts';
import { formatDay } from '../utils/formatDate';
import PressableField from './PressableField';

/** A form field for a day. `value` is UTC epoch milliseconds, or null. */
const DateField = ({ value, onChange, placeholder = 'Choose a date', ...fieldProps }) => {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(epochMs) {
    setIsOpen(false);
    onChange(epochMs);
  }

  return (
    <>
      <PressableField
        valueText={value === null ? '' : formatDay(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <DatePicker
        isVisible={isOpen}
        value={value}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
};

export default DateField;
