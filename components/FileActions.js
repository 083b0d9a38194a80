import { useFileSharing } from '../hooks/useFileSharing';
import Button from './Button';
import ErrorBanner from './ErrorBanner';

/** The Share and "Save to a folder" buttons for `file`, `{ uri, mimeType }`. */
const FileActions = ({ file }) => {
  const { shareFile, saveFile, error } = useFileSharing();
  return (
    <>
      <ErrorBanner error={error} />
      <Button label="Share" icon="share-outline" onPress={() => shareFile(file)} />
      <Button
        label="Save to a folder"
        icon="folder-outline"
        variant="secondary"
        onPress={() => saveFile(file)}
      />
    </>
  );
};

export default FileActions;
