import { useServices } from '../hooks/contexts';
import { useTask } from '../hooks/useTask';
import ErrorBanner from './ErrorBanner';
import SwitchRow from './SwitchRow';

/** Chooses whether charts and statistics count the dataset's totals row, if it has one. */
const TotalsRowSwitch = ({ dataset }) => {
  const { datasets } = useServices();
  const task = useTask();
  if (dataset.totalsRowIndex === null) return null;
  return (
    <>
      <SwitchRow
        label="Include the totals row"
        description="In this dataset's charts and statistics"
        value={dataset.includesTotalsRow}
        onChange={(value) => task.run(() => datasets.setIncludesTotalsRow(dataset.id, value))}
      />
      <ErrorBanner error={task.error} />
    </>
  );
};

export default TotalsRowSwitch;
