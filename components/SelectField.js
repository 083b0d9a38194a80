import { useState } from 'react';

import PickerSheet from './PickerSheet';
import PressableField from './PressableField';

/** A form field that opens a `PickerSheet`. With `maxCount`, `value` is an array. */
const SelectField = ({
  label,
  options,
  value,
  maxCount,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = (maxCount ? value : [value])
    .flatMap((selectedValue) => options.find((option) => option.value === selectedValue)?.label ?? [])
    .join(', ');
  return (
    <>
      <PressableField
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          maxCount={maxCount}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
