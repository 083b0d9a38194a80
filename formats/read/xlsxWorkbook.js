import { BUILT_IN_FORMATS } from './numberFormats';
import { decodeXmlText, parseStringContent, readListSlices, visitElements } from './xmlParts';
import { createDamageError } from './zipArchive';

const SHARED_STRING_PATTERN = /<si\s*(?:\/>|>([^]*?)<\/si>)/g;

/** Returns `{ id, type, path }` for each relationship of the part at `partPath`, or of the package at ''. */
async function listRelationships(archive, partPath, signal) {
  const directory = partPath.slice(0, partPath.lastIndexOf('/') + 1);
  const relationships = [];
  const path = `${directory}_rels/${partPath.slice(directory.length)}.rels`;
  await visitElements(archive, path, signal, (name, getAttributes) => {
    if (name !== 'Relationship') return;
    const { Id: id, Type: type = '', Target: target = '' } = getAttributes();
    const targetPath = target.startsWith('/') ? target.slice(1) : directory + target;
    relationships.push({
      id,
      type: type.split('/').pop(),
      path: targetPath.replace(/[^/]+\/\.\.\/|\.\//g, ''),
    });
  });
  return relationships;
}

/** Returns the number format of each cell style, by the style's index. */
async function readStyleFormats(archive, path, signal) {
  const formatsById = new Map(Object.entries(BUILT_IN_FORMATS));
  const formatIds = [];
  let listName;
  await visitElements(archive, path, signal, (name, getAttributes) => {
    if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) listName = name;
    if (name === 'xf' && listName === 'cellXfs') formatIds.push(getAttributes().numFmtId);
    if (name === 'numFmt' && listName === 'numFmts') {
      const { numFmtId, formatCode = '' } = getAttributes();
      formatsById.set(numFmtId, decodeXmlText(formatCode));
    }
  });
  return formatIds.map((id) => formatsById.get(id));
}

/**
 * Returns `{ strings, readSlice() }`. Writers list strings in order of first use, so a preview
 * needs only the start of the table. `readSlice` throws once the table is exhausted.
 */
function openSharedStrings(archive, path) {
  const strings = [];
  const slices = path && readListSlices(archive, path, 'sst', 'si');

  function readSlice() {
    const xml = slices?.next().value?.xml;
    if (xml === undefined) throw createDamageError(`a cell refers past the ${strings.length} shared strings`);
    SHARED_STRING_PATTERN.lastIndex = 0;
    for (let match = SHARED_STRING_PATTERN.exec(xml); match; match = SHARED_STRING_PATTERN.exec(xml)) {
      strings.push(parseStringContent(match[1] ?? ''));
    }
  }
  return { strings, readSlice };
}

/** Returns `{ sheets: [{ name, visibility, path }], isDate1904, styleFormats, sharedStrings }`. */
export async function readXlsxWorkbook(archive, signal) {
  const findPath = (relationships, type) =>
    relationships.find((relationship) => relationship.type === type)?.path;
  const workbookPath = findPath(await listRelationships(archive, '', signal), 'officeDocument');
  if (!workbookPath) throw createDamageError('package has no officeDocument relationship');
  const relationships = await listRelationships(archive, workbookPath, signal);

  const sheets = [];
  let isDate1904 = false;
  await visitElements(archive, workbookPath, signal, (name, getAttributes) => {
    if (name === 'workbookPr') isDate1904 ||= ['1', 'true'].includes(getAttributes().date1904);
    if (name !== 'sheet') return;
    const attributes = getAttributes();
    const id = attributes[Object.keys(attributes).find((key) => key.endsWith(':id'))];
    const relationship = relationships.find((candidate) => candidate.id === id);
    sheets.push({
      name: decodeXmlText(attributes.name ?? ''),
      visibility: ['hidden', 'veryHidden'].includes(attributes.state) ? attributes.state : 'visible',
      // A chart sheet has no cells.
      path: relationship?.type === 'worksheet' ? relationship.path : null,
    });
  });

  const stylesPath = findPath(relationships, 'styles');
  return {
    sheets,
    isDate1904,
    styleFormats: stylesPath ? await readStyleFormats(archive, stylesPath, signal) : [],
    sharedStrings: openSharedStrings(archive, findPath(relationships, 'sharedStrings')),
  };
}
