import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { includesText } from '../utils/includesText';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchBox from './SearchBox';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/**
 * Chooses among `options`, each `{ value, label, description, icon, disabled }`. With `maxCount`,
 * `value` is an array of at most that many values.
 */
const PickerSheet = ({ title, options, value, maxCount, onChange, onClose }) => {
  const [searchText, setSearchText] = useState('');
  const selectedValues = maxCount ? value : [value];

  function handleSelect(optionValue) {
    if (!maxCount) {
      onClose();
      onChange(optionValue);
    } else if (value.includes(optionValue)) {
      onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  function renderOption({ item: option }) {
    const isSelected = selectedValues.includes(option.value);
    const selectedIcon = maxCount ? 'checkbox' : 'checkmark-circle';
    const unselectedIcon = maxCount ? 'square-outline' : 'ellipse-outline';
    return (
      <ListRow
        role={maxCount ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        icon={option.icon}
        label={option.label}
        description={option.description}
        disabled={option.disabled || (!isSelected && selectedValues.length === maxCount)}
        trailing={
          <Icon
            name={isSelected ? selectedIcon : unselectedIcon}
            size={22}
            color={isSelected ? 'primary' : 'icon'}
          />
        }
        onPress={() => handleSelect(option.value)}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      subtitle={maxCount < options.length ? `Choose up to ${maxCount}` : null}
      isScrollable={false}
      footer={maxCount ? <Button label="Done" onPress={onClose} /> : null}
      onClose={onClose}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchBox label="Search" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => includesText(option.label, searchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            Nothing matches.
          </AppText>
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  empty: { paddingVertical: spacing.xl, textAlign: 'center' },
});

export default PickerSheet;
