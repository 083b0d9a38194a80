import { range } from 'd3-array';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { formatInteger } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import NoteRow from './NoteRow';

const PAGE_SIZE = 5;

/**
 * The notes, five at a time so that they stay near the map. A note that is selected on the map
 * moves to the top. With `isScrollable` the list fills its parent and scrolls within it.
 */
const NoteList = ({ model, selectedIndex, isScrollable, onSelect }) => {
  const styles = useStyles();
  const [page, setPage] = useState({ startIndex: 0, selectedIndex });
  if (page.selectedIndex !== selectedIndex)
    setPage({ startIndex: selectedIndex ?? page.startIndex, selectedIndex });

  const noteCount = model.points.xs.length;
  const startIndex = noteCount > PAGE_SIZE ? page.startIndex : 0;
  const endIndex = Math.min(noteCount, startIndex + PAGE_SIZE);
  const Rows = isScrollable ? ScrollView : View;
  const showPage = (index) => setPage({ startIndex: index, selectedIndex });

  function handlePressNote(index) {
    setPage({ startIndex, selectedIndex: index });
    onSelect(index);
  }

  return (
    <View style={[styles.list, isScrollable && styles.fill]}>
      <Rows key={startIndex}>
        {range(startIndex, endIndex).map((index) => (
          <NoteRow
            key={index}
            note={model.getPoint(index)}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => handlePressNote(index)}
          />
        ))}
        {noteCount > PAGE_SIZE && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous notes"
              disabled={startIndex === 0}
              onPress={() => showPage(Math.max(0, startIndex - PAGE_SIZE))}
            />
            <AppText variant="caption" color="secondaryText" isTabular>
              {`${formatInteger(startIndex + 1)}–${formatInteger(endIndex)} of ${formatInteger(noteCount)}`}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next notes"
              disabled={endIndex === noteCount}
              onPress={() => showPage(endIndex)}
            />
          </View>
        )}
      </Rows>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { marginTop: spacing.sm, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  fill: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

export default NoteList;
