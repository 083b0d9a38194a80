import { EXPORT_FORMATS } from '../../data/exportFormats';
import { useExportJob } from '../../hooks/useExportJob';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import ExportFooter from './ExportFooter';
import FileNameField from './FileNameField';
import FormatPicker from './FormatPicker';
import RecentExportsButton from './RecentExportsButton';

/**
 * A screen that chooses `form.format` among `formats` and `form.name`, shows `children` below them,
 * and exports `request` with those two. Without a `request` the button is disabled.
 */
const ExportForm = ({
  title,
  subtitle,
  formats,
  form,
  request,
  partCount,
  notice,
  refusal,
  onChange,
  children,
}) => {
  const exportJob = useExportJob();
  const { format, name } = form;

  // The failure of an earlier attempt says nothing about another format.
  function handleChangeFormat(chosenFormat) {
    onChange({ format: chosenFormat });
    exportJob.clearOutcome();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={<RecentExportsButton disabled={exportJob.isRunning} />}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label={`Export ${EXPORT_FORMATS[format].label}`}
          notice={notice}
          refusal={refusal}
          disabled={!request}
          onExport={() => exportJob.startExport({ ...request, format, name })}
        />
      }
    >
      <ScrollContent>
        <FormatPicker formats={formats} value={format} onChange={handleChangeFormat} />
        <FileNameField
          value={name}
          extension={partCount > 1 ? 'zip' : format}
          onChange={(text) => onChange({ name: text })}
        />
        {children}
      </ScrollContent>
      {exportJob.captureStage}
    </Screen>
  );
};

export default ExportForm;
