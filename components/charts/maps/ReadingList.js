import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import Icon from '../../Icon';

// What fits under the map on one export page.
const MAX_READING_COUNT = 14;

/** The readings of a small weather map, for an export, where a marker cannot be tapped. */
const ReadingList = ({ model: { points, getPoint } }) => {
  if (points.xs.length > MAX_READING_COUNT) return null;
  const readings = points.xs.map((_, index) => getPoint(index));
  return (
    <View style={styles.list}>
      {readings.map(({ rowIndex, icon, place, temperatureText, condition, timeText }) => (
        <View key={rowIndex} style={styles.reading}>
          <Icon name={icon} size={16} color="secondaryText" />
          <View style={styles.texts}>
            <AppText variant="captionStrong">{`${place} · ${temperatureText}`}</AppText>
            <AppText variant="caption" color="secondaryText">
              {[condition, timeText].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, paddingTop: spacing.sm },
  reading: { width: '50%', flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.sm },
  texts: { flex: 1 },
});

export default ReadingList;
