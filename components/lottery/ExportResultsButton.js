import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { buildFrequencyModel } from '../../analysis/lottery/frequencyModel';
import { buildDrawTable, buildFrequencyTable, buildPairTable } from '../../analysis/lottery/resultTables';
import { useTask } from '../../hooks/useTask';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const CHART_KINDS = [
  { type: 'lotteryGrid', noun: 'grid', icon: 'apps-outline' },
  { type: 'lotteryRanking', noun: 'ranking', icon: 'podium-outline' },
];

/** A header button with the menu of the tables and charts of `results`. Simulated ones have no `datasetId`. */
const ExportResultsButton = ({ name, results, datasetId, invalidRowCount = 0 }) => {
  const navigation = useNavigation();
  const task = useTask();
  const [isOpen, setIsOpen] = useState(false);

  const createTableAction = (label, buildTable) => ({
    label,
    icon: 'grid-outline',
    description: 'Table',
    onPress: () =>
      task.run(async (options) => {
        const table = await buildTable(`${name} ${label.toLowerCase()}`, results, options);
        navigation.navigate('Export', { table });
      }),
  });

  const listChartActions = (poolName, frequencies) =>
    CHART_KINDS.map(({ type, noun, icon }) => ({
      label: `${poolName} ${noun}`,
      icon,
      description: 'Chart',
      onPress() {
        const title = `${name}: ${poolName.toLowerCase()} frequency`;
        const model = buildFrequencyModel({
          type,
          title,
          draws: results.draws,
          frequencies,
          invalidRowCount,
        });
        navigation.navigate('ChartExport', { model, datasetId });
      },
    }));

  const actions = [
    ...(datasetId ? [] : [createTableAction('Draws', buildDrawTable)]),
    createTableAction('Frequencies and gaps', buildFrequencyTable),
    ...(results.pairs.ranking.length > 0 ? [createTableAction('Pairs', buildPairTable)] : []),
    ...listChartActions('Number', results.main),
    ...(results.bonus ? listChartActions('Bonus', results.bonus) : []),
  ];

  return (
    <>
      <IconButton icon="share-outline" label="Export results" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title="Export results" actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ExportResultsButton;
