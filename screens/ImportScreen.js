import { useCallback, useState } from 'react';

import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import PreviewTable from '../components/PreviewTable';
import ProgressPanel from '../components/ProgressPanel';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SelectField from '../components/SelectField';
import SwitchRow from '../components/SwitchRow';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { useTask } from '../hooks/useTask';

const ImportScreen = ({ navigation, route }) => {
  const {
    files: [file],
    nextRoute,
  } = route.params;
  const { imports } = useServices();
  const [options, setOptions] = useState({ hasHeader: true });
  const query = useQuery(useCallback(() => imports.previewFile(file, options), [imports, file, options]));
  const task = useTask();

  const handleImport = () =>
    task.run(async (taskOptions) => {
      const { datasetId } = await imports.importFile(file, options, taskOptions);
      navigation.replace(nextRoute, { datasetId });
    });

  const footer = task.isRunning ? (
    <ProgressPanel label="Importing…" progress={task.progress} onCancel={task.cancel} />
  ) : (
    <Button label="Import file" disabled={!query.data || query.isLoading} onPress={handleImport} />
  );

  return (
    <Screen title="Import" subtitle={file.name} footer={footer}>
      <QueryView query={query} errorTitle="This file could not be read">
        {(preview) => (
          <ScrollContent>
            <ErrorBanner error={task.error} />
            {preview.sheets.length > 1 && (
              <SelectField
                label="Sheet"
                options={preview.sheets.map(({ name }) => ({ value: name, label: name }))}
                value={preview.sheetName}
                onChange={(sheetName) => setOptions({ ...options, sheetName })}
              />
            )}
            <SwitchRow
              label="First row is header"
              value={options.hasHeader}
              onChange={(hasHeader) => setOptions({ ...options, hasHeader })}
            />
            <PreviewTable columns={preview.columns} rows={preview.rows.slice(0, 20)} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default ImportScreen;
