import { EXPORT_FORMATS } from '../../data/exportFormats';
import { formatLocalDateTime } from '../../utils/formatDate';
import { formatByteCount } from '../../utils/formatNumber';
import ListCard from '../ListCard';

function getAppearance({ state, format, file, error, datasetName }) {
  if (state === 'failed') return { icon: 'alert-circle-outline', tone: 'error', status: `Failed. ${error}` };
  if (state === 'pending') return { icon: 'hourglass-outline', status: 'Waiting…' };
  if (state === 'writing') return { icon: 'hourglass-outline', status: 'Writing…' };
  if (!file) return { icon: 'refresh', tone: 'warning', status: 'The file is no longer on this device.' };
  return {
    icon: EXPORT_FORMATS[format]?.icon ?? 'document-outline',
    status: [formatByteCount(file.size), datasetName].filter(Boolean).join(' · '),
  };
}

const ExportJobCard = ({ job, onPress }) => {
  const { icon, tone, status } = getAppearance(job);
  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={job.fileName}
      details={[status, formatLocalDateTime(job.createdAt)]}
      onPress={onPress}
    />
  );
};

export default ExportJobCard;
