import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getChartDefinition } from '../../analysis/charts/registry';
import { useExportJob } from '../../hooks/useExportJob';
import { createChartRequest } from '../../services/export/exportChart';
import { MAX_REPORT_CHART_COUNT } from '../../services/report/exportReport';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import Banner from '../Banner';
import ExportFooter from '../export/ExportFooter';
import FormatPicker from '../export/FormatPicker';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';

const FORMATS = ['pdf', 'docx'];

/** The Report screen once the `dataset` and its saved `charts` have loaded. */
const ReportForm = ({ dataset, charts }) => {
  const navigation = useNavigation();
  const exportJob = useExportJob();
  const [form, setForm] = useState({ title: dataset.name, format: 'pdf', excludedChartIds: [] });
  const chosenCharts = charts.filter(({ id }) => !form.excludedChartIds.includes(id));
  const hasTooManyCharts = chosenCharts.length > MAX_REPORT_CHART_COUNT;
  const title = form.title.trim();

  function handleChange(fields) {
    setForm({ ...form, ...fields });
    exportJob.clearOutcome();
  }

  function handleToggleChart(chartId, isIncluded) {
    const otherIds = form.excludedChartIds.filter((id) => id !== chartId);
    handleChange({ excludedChartIds: isIncluded ? otherIds : [...otherIds, chartId] });
  }

  const handleExport = () =>
    exportJob.startExport({
      kind: 'report',
      format: form.format,
      name: title,
      datasetId: dataset.id,
      charts: chosenCharts.map((chart) => createChartRequest(chart).chart),
    });

  return (
    <Screen
      title="Report"
      subtitle={dataset.name}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label="Create report"
          notice={
            hasTooManyCharts
              ? `A report holds up to ${MAX_REPORT_CHART_COUNT} charts. Switch ${chosenCharts.length - MAX_REPORT_CHART_COUNT} off.`
              : null
          }
          disabled={title === '' || hasTooManyCharts}
          onExport={handleExport}
        />
      }
    >
      <ScrollContent>
        <TextField
          label="Title"
          hint="The report opens with its findings and ends with statistics for every column."
          error={title === '' ? 'Enter a title.' : null}
          value={form.title}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={(text) => handleChange({ title: text })}
        />
        <FormatPicker formats={FORMATS} value={form.format} onChange={(format) => handleChange({ format })} />
        <Section title="Charts">
          {charts.length > 0 ? (
            <RowGroup>
              {charts.map((chart) => (
                <SwitchRow
                  key={chart.id}
                  icon={getChartDefinition(chart.type).icon}
                  label={chart.name}
                  value={chosenCharts.includes(chart)}
                  onChange={(isIncluded) => handleToggleChart(chart.id, isIncluded)}
                />
              ))}
            </RowGroup>
          ) : (
            <Banner
              message="This dataset has no saved charts yet. Save one to include it."
              actionLabel="Build a chart"
              onAction={() => navigation.navigate('ChartBuilder', { datasetId: dataset.id })}
            />
          )}
        </Section>
      </ScrollContent>
      {exportJob.captureStage}
    </Screen>
  );
};

export default ReportForm;
