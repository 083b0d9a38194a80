import { CHART_DEFINITIONS } from '../../analysis/charts/registry';
import { COLUMN_TYPES } from '../../data/columnTypes';
import { EXPORT_FORMATS } from '../../data/exportFormats';
import { SOURCE_TYPES } from '../../data/sourceTypes';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const isText = (value) => typeof value === 'string';
const isPathSegment = (value) => isText(value) && !/^\.{0,2}$|[/\\\0]/.test(value);
const createChoiceTest = (choices) => (value) => choices.includes(value);
const isExportFormat = createChoiceTest(Object.keys(EXPORT_FORMATS));

const TESTS_BY_TYPE = {
  text: isText,
  integer: (value) => Number.isSafeInteger(value) && value >= 0,
  flag: createChoiceTest([0, 1]),
  timestamp: (value) => isText(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  object: isObject,
  array: Array.isArray,
  textArray: (value) => Array.isArray(value) && value.every(isText),
  objectArray: (value) => Array.isArray(value) && value.every(isObject),
  sourceType: createChoiceTest(Object.keys(SOURCE_TYPES)),
  columnType: createChoiceTest(Object.keys(COLUMN_TYPES)),
  visibility: createChoiceTest(['visible', 'hidden', 'veryHidden']),
  exportState: createChoiceTest(['pending', 'writing', 'done', 'failed']),
  exportFormat: isExportFormat,
  // Exporting again makes `format` the extension of a file name.
  exportRequest: (value) => isObject(value) && isExportFormat(value.format),
  chartType: (value) => CHART_DEFINITIONS.some(({ type }) => type === value),
  pathSegment: isPathSegment,
  exportPath: (value) =>
    isText(value) && value.startsWith('exports/') && value.split('/').every(isPathSegment),
};

export const isPathType = (type) => type.startsWith('pathSegment') || type.startsWith('exportPath');

/** Whether `value` has the `type` of a field of `BACKUP_TABLES`. */
export function isValidValue(type, value) {
  if (!type.endsWith('?')) return TESTS_BY_TYPE[type](value);
  return value === null || TESTS_BY_TYPE[type.slice(0, -1)](value);
}
