import { SOURCE_TYPES } from '../data/sourceTypes';
import { formatCount } from '../utils/formatNumber';
import PickerSheet from './PickerSheet';

/** Chooses the id of one of `datasets`. Other props go to `PickerSheet`. */
const DatasetPickerSheet = ({ datasets, ...sheetProps }) => (
  <PickerSheet
    title="Choose a dataset"
    options={datasets.map(({ id, name, sourceType, rowCount }) => ({
      value: id,
      label: name,
      icon: SOURCE_TYPES[sourceType].icon,
      description: formatCount(rowCount, 'row'),
    }))}
    {...sheetProps}
  />
);

export default DatasetPickerSheet;
