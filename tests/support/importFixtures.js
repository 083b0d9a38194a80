import { strToU8, zipSync } from 'fflate';

import { listAllCells, openTestServices, createPickedFile } from './testServices';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const OFFICE_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/**
 * Imports `content` into a new database. Returns the dataset with `names`, `types`, `rows` of cell
 * text, `values` by column, the import's `notices` and `questions`, and the `context` of services.
 */
export async function importTable(content, options, { regionCode = 'US', ...taskOptions } = {}) {
  const context = await openTestServices({ getRegionCode: () => regionCode });
  const { imports, datasets, views } = context.services;
  const file = createPickedFile(context.adapters, 'table.csv', content);
  const { datasetId, notices, questions } = await imports.importFile(file, options, taskOptions);
  const dataset = await datasets.getDataset(datasetId);
  return {
    ...dataset,
    context,
    notices,
    questions,
    names: dataset.columns.map(({ name }) => name),
    types: dataset.columns.map(({ type }) => type),
    rows: await listAllCells(context.services, datasetId),
    values: await Promise.all(dataset.columns.map((column) => views.loadColumnValues(dataset, {}, column))),
  };
}

/** Returns CSV text with `header` and one line from `createLine(index)` for each row. */
export function createCsv(header, rowCount, createLine) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => createLine(index))].join('\n');
}

function createRelationships(targetsByType) {
  const elements = Object.entries(targetsByType).map(
    ([type, target]) => `<Relationship Id="${type}" Type="${OFFICE_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function createContentTypes(typesByPart) {
  const elements = Object.entries(typesByPart).map(
    ([part, type]) =>
      `<Override PartName="/xl/${part}.xml" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">${elements.join('')}</Types>`;
}

/**
 * Returns an XLSX file whose one sheet has the XML `sheetData`, for what SheetJS does not write.
 * Cell style N + 1 has the number format `formats[N]`.
 */
export function createRawXlsx(sheetData, { sharedStrings = '', formats = [], isDate1904 = false } = {}) {
  const wrapElement = (name, content) =>
    `<${name} xmlns="${MAIN_NAMESPACE}" xmlns:r="${OFFICE_NAMESPACE}">${content}</${name}>`;
  const numberFormats = formats.map(
    (code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const cellStyles = formats.map((_, index) => `<xf numFmtId="${164 + index}"/>`);
  const parts = {
    '[Content_Types].xml': createContentTypes({
      workbook: 'sheet.main',
      'worksheets/sheet1': 'worksheet',
      styles: 'styles',
      sharedStrings: 'sharedStrings',
    }),
    '_rels/.rels': createRelationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': createRelationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: '/xl/sharedStrings.xml',
    }),
    'xl/workbook.xml': wrapElement(
      'workbook',
      `<workbookPr date1904="${Number(isDate1904)}"/><sheets><sheet name="Data" sheetId="1" r:id="worksheet"/></sheets>`,
    ),
    'xl/styles.xml': wrapElement(
      'styleSheet',
      `<numFmts>${numberFormats.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${cellStyles.join('')}</cellXfs>`,
    ),
    'xl/sharedStrings.xml': wrapElement('sst', sharedStrings),
    'xl/worksheets/sheet1.xml': wrapElement(
      'worksheet',
      `<dimension ref="A1:XFD1048576"/><sheetData>${sheetData}</sheetData>`,
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
