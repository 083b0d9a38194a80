import { useState } from 'react';

import { EXPORT_FORMATS } from '../../data/exportFormats';
import { useExportJob } from '../../hooks/useExportJob';
import { countChartParts, findChartRefusal } from '../../services/export/exportChart';
import { formatInteger } from '../../utils/formatNumber';
import { countExportPages } from '../charts/renderers';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import ChartPagePreview from './ChartPagePreview';
import ExportFooter from './ExportFooter';
import { describeParts } from './exportNotices';
import FileNameField from './FileNameField';
import FormatPicker from './FormatPicker';
import RecentExportsButton from './RecentExportsButton';

const FORMATS = ['jpg', 'pdf'];

/** The export of a chart once its `model` has loaded. `request` lacks only the format and the name. */
const ChartExportForm = ({ request, model }) => {
  const exportJob = useExportJob();
  const pageCount = countExportPages(model);
  const [form, setForm] = useState({ format: pageCount > 1 ? 'pdf' : 'jpg', name: model.title });
  const { format, name } = form;
  const partCount = countChartParts(format, pageCount);

  function handleChange(fields) {
    setForm({ ...form, ...fields });
    exportJob.clearOutcome();
  }

  return (
    <Screen
      title="Export chart"
      subtitle={model.title}
      actions={<RecentExportsButton disabled={exportJob.isRunning} />}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label={`Export ${EXPORT_FORMATS[format].label}`}
          notice={partCount > 1 ? describeParts(format, partCount) : null}
          refusal={findChartRefusal(format, pageCount)}
          disabled={Boolean(model.emptyMessage)}
          onExport={() => exportJob.startExport({ ...request, ...form })}
        />
      }
    >
      <ScrollContent>
        <FormatPicker
          formats={FORMATS}
          value={format}
          onChange={(chosenFormat) => handleChange({ format: chosenFormat })}
        />
        <FileNameField
          value={name}
          extension={partCount > 1 ? 'zip' : format}
          onChange={(text) => handleChange({ name: text })}
        />
        <Section
          title="Preview"
          description={pageCount > 1 ? `The first of ${formatInteger(pageCount)} pages` : null}
        >
          <ChartPagePreview model={model} />
        </Section>
      </ScrollContent>
      {exportJob.captureStage}
    </Screen>
  );
};

export default ChartExportForm;
