import { SOURCE_TYPES } from '../data/sourceTypes';
import { formatLocalDay } from '../utils/formatDate';
import { formatCount } from '../utils/formatNumber';
import ListCard from './ListCard';

/** A dataset's name, source type, row count and updated date. Other props go to `ListCard`. */
const DatasetCard = ({ dataset, ...cardProps }) => {
  const { icon, label } = SOURCE_TYPES[dataset.sourceType];
  const facts = [
    dataset.isSample ? 'Sample' : label,
    dataset.sheetName,
    formatCount(dataset.rowCount, 'row'),
  ];
  return (
    <ListCard
      icon={dataset.isSample ? 'flask-outline' : icon}
      title={dataset.name}
      details={[facts.filter(Boolean).join(' · '), `Updated ${formatLocalDay(dataset.updatedAt)}`]}
      {...cardProps}
    />
  );
};

export default DatasetCard;
