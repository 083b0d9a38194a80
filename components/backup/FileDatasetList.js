import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCE_TYPES } from '../../data/sourceTypes';
import { spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

const COLLAPSED_COUNT = 8;
const BADGES_BY_ACTION = {
  add: { label: 'New', tone: 'success' },
  copy: { label: 'Differs', tone: 'warning' },
  skip: { label: 'Already here', tone: 'primary' },
};

/** The datasets of a database file. `actionsByDatasetId`, once known, marks how each compares. */
const FileDatasetList = ({ datasets, actionsByDatasetId }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDatasets = isExpanded ? datasets : datasets.slice(0, COLLAPSED_COUNT);
  return (
    <Card style={styles.card}>
      {shownDatasets.map(({ id, name, sourceType, rowCount }) => (
        <ListRow
          key={id}
          icon={SOURCE_TYPES[sourceType].icon}
          label={name}
          description={formatCount(rowCount, 'row')}
          trailing={
            actionsByDatasetId && (
              <View>
                <Badge {...BADGES_BY_ACTION[actionsByDatasetId.get(id)]} />
              </View>
            )
          }
        />
      ))}
      {shownDatasets.length < datasets.length && (
        <Button
          label={`Show all ${formatInteger(datasets.length)}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
});

export default FileDatasetList;
