import { AGGREGATE_CHOICES, createPeriodOption, EACH_ROW_CHOICE } from './aggregates';
import { buildBarTable } from './barModel';
import { buildLineTable } from './lineTable';
import { AUTO_CHOICE } from './periods';

// What the single and multiple types share. Both draw either lines or bars.

export const COMBINING_OPTIONS = [
  {
    key: 'aggregate',
    label: 'Combine rows',
    defaultValue: 'auto',
    choices: [AUTO_CHOICE, EACH_ROW_CHOICE, ...AGGREGATE_CHOICES],
  },
  createPeriodOption('xColumnId'),
];

export function buildLineOrBarTable(model) {
  return model.form === 'bars' ? buildBarTable(model) : buildLineTable(model);
}

export function describeEmptyX({ name }) {
  return `“${name}” has no values. Choose another column.`;
}
