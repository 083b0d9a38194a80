import { createZipWriter } from '../createZipWriter';
import { escapeMarkup } from '../escapeMarkup';
import { addPackageManifest, RELATIONSHIP_NAMESPACE, SCHEMA_URL, XML_DECLARATION } from '../officePackage';
import { writeTexts } from '../writeTexts';
import { createRowFormatter, formatTextElement } from './createRowFormatter';
import { measureColumnWidths, readLeadingRows } from './sheetLayout';

const NAMESPACE = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main"`;
const MAIN_PART = { path: 'workbook.xml', contentType: 'spreadsheetml.sheet.main' };
const STYLES_PART = {
  id: 'styles',
  relation: 'styles',
  path: 'styles.xml',
  contentType: 'spreadsheetml.styles',
};
const STRINGS_PART = {
  id: 'strings',
  relation: 'sharedStrings',
  path: 'sharedStrings.xml',
  contentType: 'spreadsheetml.sharedStrings',
};
const FIRST_CUSTOM_FORMAT_ID = 164;

async function writeSheet(writeBytes, sheet, formatter, options) {
  const { signal } = options;

  function* generateRows(rows) {
    for (const row of rows) yield formatter.formatRow(row, sheet.name);
  }

  const columns = measureColumnWidths(await readLeadingRows(sheet, signal))
    .map((width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`)
    .join('');
  const head = `${XML_DECLARATION}<worksheet ${NAMESPACE}>${columns && `<cols>${columns}</cols>`}<sheetData>`;
  await writeTexts(writeBytes, [head], signal);
  for await (const rows of sheet.readRowBatches(options))
    await writeTexts(writeBytes, generateRows(rows), signal);
  await writeTexts(writeBytes, ['</sheetData></worksheet>'], signal);
}

function formatWorkbook(sheets, sheetParts) {
  const activeIndex = Math.max(
    0,
    sheets.findIndex(({ visibility }) => visibility === 'visible'),
  );
  const elements = sheets.map(
    ({ name, visibility }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" state="${visibility}" r:id="${sheetParts[index].id}"/>`,
  );
  return `${XML_DECLARATION}<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView activeTab="${activeIndex}"/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

function formatStyles(formats) {
  const formatList = (tag, elements) => `<${tag} count="${elements.length}">${elements.join('')}</${tag}>`;
  const formatStyle = (formatId) =>
    `<xf numFmtId="${formatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`;
  const formatIds = formats.map((_, index) => FIRST_CUSTOM_FORMAT_ID + index);
  const numberFormats = formats.map(
    (format, index) => `<numFmt numFmtId="${formatIds[index]}" formatCode="${escapeMarkup(format)}"/>`,
  );
  return [
    `${XML_DECLARATION}<styleSheet ${NAMESPACE}>`,
    formats.length > 0 ? formatList('numFmts', numberFormats) : '',
    formatList('fonts', ['<font><sz val="12"/><name val="Calibri"/><family val="2"/></font>']),
    formatList(
      'fills',
      ['none', 'gray125'].map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`),
    ),
    formatList('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    formatList('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    formatList('cellXfs', [0, ...formatIds].map(formatStyle)),
    formatList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}

function* generateSharedStrings(formatter) {
  yield `${XML_DECLARATION}<sst ${NAMESPACE}>`;
  for (const text of formatter.listSharedStrings()) yield `<si>${formatTextElement(text)}</si>`;
  yield '</sst>';
}

/** Writes `sheets` batch by batch, so that memory does not grow with their size. */
export async function streamXlsx(writeBytes, sheets, options) {
  const formatter = createRowFormatter();
  const sheetParts = sheets.map((_, index) => ({
    id: `rId${index + 1}`,
    relation: 'worksheet',
    path: `worksheets/sheet${index + 1}.xml`,
    contentType: 'spreadsheetml.worksheet',
  }));

  const zip = createZipWriter(writeBytes, options.signal);
  await addPackageManifest(zip, {
    directory: 'xl',
    mainPart: MAIN_PART,
    parts: [...sheetParts, STYLES_PART, STRINGS_PART],
  });
  await zip.addTextEntry(`xl/${MAIN_PART.path}`, [formatWorkbook(sheets, sheetParts)]);
  for (const [index, sheet] of sheets.entries()) {
    await zip.addEntry(`xl/${sheetParts[index].path}`, (writeEntryBytes) =>
      writeSheet(writeEntryBytes, sheet, formatter, options),
    );
  }
  await zip.addTextEntry(`xl/${STYLES_PART.path}`, [formatStyles(formatter.listNumberFormats())]);
  await zip.addTextEntry(`xl/${STRINGS_PART.path}`, generateSharedStrings(formatter));
  zip.finish();
}
