import { isPartTable, listRecordFields, ROOT_TABLES } from '../../database/backupTables';
import { createChecksum } from '../../utils/createChecksum';

const IDENTITY_FIELDS = ['id', 'origin_id', 'origin_hash', 'created_at', 'updated_at'];

function listComparedFields(table) {
  // The id of a part, such as a column, is content: charts refer to it, and a copy keeps it.
  const ignoredFields = [...table.uncomparedFields, ...(isPartTable(table) ? [] : IDENTITY_FIELDS)];
  return listRecordFields(table).filter((field) => !ignoredFields.includes(field));
}

function appendRecords(content, { table, parent }, records) {
  const fields = listComparedFields(table);
  const valueFields = fields.filter((field) => !table.references[field]);
  const parentValues = table.parentFields.slice(1).map((field) => parent[field]);
  const valueRows = records.map((record) => parentValues.concat(valueFields.map((field) => record[field])));
  // Each record ends in a comma, so the checksum does not depend on where batches divide.
  content.checksum.appendText(`${JSON.stringify(valueRows).slice(1, -1)},`);

  for (const field of fields.filter((candidate) => table.references[candidate])) {
    for (const record of records)
      content.references.push({ tableName: table.references[field], id: record[field] });
  }
}

/**
 * Returns `{ contents, addBatch }`. `contents[tableName]` maps the id of each root record to
 * `{ checksum, references }` over the record and its parts. References are kept out of the
 * checksum, because a merge may change the ids that they hold.
 */
export function createContentIndex() {
  const contents = Object.fromEntries(ROOT_TABLES.map(({ name }) => [name, new Map()]));

  function addBatch(batch) {
    const { table, parent, records } = batch;
    if (isPartTable(table) && records.length > 0) {
      const [ownerField] = table.parentFields;
      appendRecords(contents[table.references[ownerField]].get(parent[ownerField]), batch, records);
    } else if (ROOT_TABLES.includes(table)) {
      for (const record of records) {
        const content = { checksum: createChecksum(), references: [] };
        contents[table.name].set(record.id, content);
        appendRecords(content, batch, [record]);
      }
    }
  }

  return { contents, addBatch };
}
