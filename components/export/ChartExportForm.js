import { useState } from 'react';

import { countChartParts, findChartRefusal } from '../../services/export/exportChart';
import { formatInteger } from '../../utils/formatNumber';
import { countExportPages } from '../charts/renderers';
import Section from '../Section';
import ChartPagePreview from './ChartPagePreview';
import ExportForm from './ExportForm';
import { describeParts } from './exportNotices';

const FORMATS = ['jpg', 'pdf'];

/** The export of a chart once its `model` has loaded. `request` lacks only the format and the name. */
const ChartExportForm = ({ request, model }) => {
  const pageCount = countExportPages(model);
  const [form, setForm] = useState({ format: pageCount > 1 ? 'pdf' : 'jpg', name: model.title });
  const { format } = form;
  const partCount = countChartParts(format, pageCount);
  const handleChange = (fields) => setForm({ ...form, ...fields });

  return (
    <ExportForm
      title="Export chart"
      subtitle={model.title}
      formats={FORMATS}
      form={form}
      request={model.emptyMessage ? null : request}
      partCount={partCount}
      notice={partCount > 1 ? describeParts(format, partCount) : null}
      refusal={findChartRefusal(format, pageCount)}
      onChange={handleChange}
    >
      <Section
        title="Preview"
        description={pageCount > 1 ? `The first of ${formatInteger(pageCount)} pages` : null}
      >
        <ChartPagePreview model={model} />
      </Section>
    </ExportForm>
  );
};

export default ChartExportForm;
