import { useCallback, useState } from 'react';

import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { formatByteCount } from '../../utils/formatNumber';
import ConfirmDialog from '../ConfirmDialog';
import ErrorBanner from '../ErrorBanner';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

/** The storage that the app uses, with Clear exports. */
const StorageRows = () => {
  const { backups, exports } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const loadUsage = useCallback(
    async () => ({
      dataByteCount: await backups.getStoredByteCount(),
      exportByteCount: await exports.getStoredByteCount(),
    }),
    [backups, exports],
  );
  const { data: usage, error, reload } = useQuery(loadUsage, ['datasets', 'exports', 'backups']);

  return (
    <>
      <ErrorBanner error={error} onRetry={reload} />
      <RowGroup>
        <ListRow
          icon="server-outline"
          label="Data and saved databases"
          value={usage && formatByteCount(usage.dataByteCount)}
        />
        <ListRow
          icon="documents-outline"
          label="Exported files"
          value={usage && formatByteCount(usage.exportByteCount)}
        />
        {usage?.exportByteCount > 0 && (
          <ListRow
            icon="trash-outline"
            label="Clear exports"
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Clear exports?"
          message="This deletes the exported files that Plotsheet keeps. Your datasets stay, and so do copies that you shared or saved to a folder."
          confirmLabel="Clear"
          isDestructive
          onConfirm={exports.clearExports}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default StorageRows;
