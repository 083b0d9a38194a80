import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import FileImport from '../components/import/FileImport';
import { useServices, useSnackbar } from '../hooks/contexts';
import { createImportStore } from '../stores/importStore';
import { formatCount } from '../utils/formatNumber';

const ImportScreen = ({ navigation, route }) => {
  const { nextRoute } = route.params;
  const { imports } = useServices();
  const showSnackbar = useSnackbar();
  const [store] = useState(() => createImportStore(route.params.files));
  const { files, fileIndex, datasetIds, advanceFile } = useStore(store);

  useEffect(
    () => navigation.addListener('beforeRemove', () => store.getState().files.forEach(imports.discardFile)),
    [navigation, store, imports],
  );

  function handleFinish(result) {
    const importedIds = result ? [...datasetIds, result.datasetId] : datasetIds;
    const messages = [...(result?.notices ?? [])];
    if (fileIndex + 1 < files.length) {
      if (result) messages.unshift(`Imported “${result.name}”.`);
      imports.discardFile(files[fileIndex]);
      advanceFile(importedIds);
    } else if (importedIds.length === 1) {
      navigation.replace(nextRoute, { datasetId: importedIds[0] });
    } else {
      if (importedIds.length > 1) messages.unshift(`Imported ${formatCount(importedIds.length, 'file')}.`);
      navigation.goBack();
    }
    if (messages.length > 0) showSnackbar({ message: messages.join(' ') });
  }

  return <FileImport key={files[fileIndex].uri} store={store} onFinish={handleFinish} />;
};

export default ImportScreen;
