import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { describeCondition } from '../../analysis/describeFilter';
import { MAX_SEARCH_TEXT_LENGTH } from '../../analysis/filters';
import { createThemedStyles } from '../../theme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from '../../theme/tokens';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import IconButton from '../IconButton';
import SearchBox from '../SearchBox';
import ConditionEditor from './ConditionEditor';

const MAX_CONDITION_COUNT = 12;

/** The text search, a chip per condition and the open condition's editor. `form` is from `useSearchForm`. */
const SearchForm = ({ columns, form }) => {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const [isValueFocused, setIsValueFocused] = useState(false);
  const { entries, openIndex } = form;
  const openEntry = entries[openIndex];
  const canAddCondition = entries.length < MAX_CONDITION_COUNT && (!openEntry || openEntry.condition);
  return (
    <ScrollView
      ref={scrollViewRef}
      // The keyboard shrinks the panel, and iOS does not scroll to the focused field by itself.
      onLayout={() => isValueFocused && scrollViewRef.current.scrollToEnd({ animated: false })}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <SearchBox
        label="Search all columns"
        value={form.text}
        onChangeText={(text) => form.setText(text.slice(0, MAX_SEARCH_TEXT_LENGTH))}
      />
      <View style={styles.conditions}>
        <View style={styles.chips}>
          <ChipRow isWrapped>
            {entries.map(({ condition, isInvalid }, index) => (
              <Chip
                key={index}
                label={condition ? describeCondition(columns, condition) : 'New condition'}
                style={styles.chip}
                icon={isInvalid ? 'alert-circle' : `chevron-${index === openIndex ? 'up' : 'down'}`}
                isSelected={index === openIndex}
                accessibilityHint="Shows or hides the fields of this condition"
                onPress={() => form.setOpenIndex(index === openIndex ? null : index)}
              />
            ))}
            {entries.length === 0 && <Chip label="Add condition" icon="add" onPress={form.addCondition} />}
          </ChipRow>
        </View>
        {openEntry && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondaryText"
            label="Remove condition"
            onPress={form.removeOpenCondition}
          />
        )}
        {entries.length > 0 && (
          <IconButton
            icon="add-circle-outline"
            label="Add condition"
            disabled={!canAddCondition}
            onPress={form.addCondition}
          />
        )}
      </View>
      {openEntry && (
        <View
          onFocus={() => setIsValueFocused(true)}
          onBlur={() => setIsValueFocused(false)}
          style={styles.editor}
        >
          <ConditionEditor
            key={openIndex}
            columns={columns}
            entry={openEntry}
            onChange={form.changeOpenCondition}
          />
        </View>
      )}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: { flexGrow: 0, flexShrink: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  conditions: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  chips: { flex: 1 },
  chip: { maxWidth: '100%', minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  editor: { paddingBottom: spacing.sm },
}));

export default SearchForm;
