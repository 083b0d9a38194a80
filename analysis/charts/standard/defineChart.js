import { ALL_TYPES, NUMERIC_TYPES } from '../chartConfig';

export const VALUE_ROLE = { key: 'yColumnIds', label: 'Value', accepts: NUMERIC_TYPES, maxCount: 1 };
export const OPTIONAL_VALUE_ROLE = { ...VALUE_ROLE, isOptional: true, noneLabel: 'Number of rows' };
export const X_ROLE = { key: 'xColumnId', label: 'X axis', accepts: ALL_TYPES };
export const DATE_ROLE = { key: 'xColumnId', label: 'Date', accepts: ['date'] };

/**
 * A `getSort` that orders the rows by the x column unless it holds text, which keeps the file's order.
 * An axis shows dates as they are written, whatever their UTC offsets.
 */
export function getXSort({ config, columns }) {
  const { type } = columns.find(({ id }) => id === config.xColumnId);
  return type === 'text' ? undefined : { columnId: config.xColumnId, ignoresOffsets: true };
}

/** Adds to `definition` what the standard types share: a message for no rows, and no suggestion of a lone value. */
export function defineChart(definition) {
  async function buildChartModel(input) {
    const [firstField] = Object.values(input.fields).flat().filter(Boolean);
    if (firstField.values.length > 0) return definition.buildChartModel(input);
    return { title: `${definition.label} chart`, emptyMessage: 'There are no rows to draw.' };
  }

  function suggestChart(profile, config) {
    const valueColumns = profile.columns.filter(({ id }) => config.yColumnIds?.includes(id));
    const hasEnoughValues = valueColumns.every(({ sampleValues }) => sampleValues.length > 1);
    return hasEnoughValues ? definition.suggestChart(profile, config) : null;
  }

  return { ...definition, buildChartModel, suggestChart };
}
