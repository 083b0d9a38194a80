// The parts that XLSX and DOCX share, as ECMA-376 defines them.

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMA_URL = 'http://schemas.openxmlformats.org';
export const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

function formatRelationships(parts) {
  const relationships = parts.map(
    ({ id, relation, path }) =>
      `<Relationship Id="${id}" Type="${RELATIONSHIP_NAMESPACE}/${relation}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function formatContentTypes(directory, parts) {
  const overrides = parts
    .filter(({ contentType }) => contentType)
    .map(
      ({ path, contentType }) =>
        `<Override PartName="/${directory}/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${contentType}+xml"/>`,
    );
  return (
    `${XML_DECLARATION}<Types xmlns="${SCHEMA_URL}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    '<Default Extension="xml" ContentType="application/xml"/>' +
    `<Default Extension="jpg" ContentType="image/jpeg"/>${overrides.join('')}</Types>`
  );
}

/**
 * Adds the content types and relationships of a package. `mainPart` is `{ path, contentType }`, and
 * each of the `parts` that it refers to also has `id` and `relation`. Paths are relative to `directory`.
 */
export async function addPackageManifest(zip, { directory, mainPart, parts }) {
  const mainRelationship = { id: 'rId1', relation: 'officeDocument', path: `${directory}/${mainPart.path}` };
  await zip.addTextEntry('[Content_Types].xml', [formatContentTypes(directory, [mainPart, ...parts])]);
  await zip.addTextEntry('_rels/.rels', [formatRelationships([mainRelationship])]);
  await zip.addTextEntry(`${directory}/_rels/${mainPart.path}.rels`, [formatRelationships(parts)]);
}
