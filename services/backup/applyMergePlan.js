import { isPartTable } from '../../database/backupTables';
import { MAX_NAME_LENGTH } from '../../utils/limits';

const COPY_SUFFIX = ' (merged)';

const createCopyName = (name) =>
  [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;

/** Returns `values`, a record or a batch's parent, with each of its references remapped. */
function remapReferences(plan, table, values) {
  const remappedValues = { ...values };
  for (const [field, tableName] of Object.entries(table.references)) {
    const decision = plan[tableName].get(values[field]);
    if (decision) remappedValues[field] = decision.targetId;
  }
  return remappedValues;
}

// An export's request holds the ids of the datasets that its chart compares.
function remapRequest(plan, request) {
  const remapDatasetId = (key, value) =>
    key === 'datasetId' ? (plan.datasets.get(value)?.targetId ?? value) : value;
  return JSON.parse(JSON.stringify(request), remapDatasetId);
}

function mergeRootRecord(plan, table, fileRecord) {
  const { action, targetId, hash } = plan[table.name].get(fileRecord.id);
  if (action === 'skip') return [];

  const record = remapReferences(plan, table, fileRecord);
  if (table.name === 'export_jobs') record.request = remapRequest(plan, record.request);
  if (action === 'add') return [record];

  Object.assign(record, { id: targetId, origin_id: fileRecord.id, origin_hash: hash });
  if (table.fields.name) record.name = createCopyName(record.name);
  // The exported file belongs to the original job, and is deleted with it.
  if (table.name === 'export_jobs') record.file_path = null;
  return [record];
}

/** Returns a file's `batch` as a merge stores it: without skipped records, and with the ids of `plan`. */
export function applyMergePlan(plan, batch) {
  const { table, parent, records } = batch;
  if (plan[table.name])
    return { ...batch, records: records.flatMap((record) => mergeRootRecord(plan, table, record)) };
  if (!isPartTable(table)) return batch;

  const [ownerField] = table.parentFields;
  if (plan[table.references[ownerField]].get(parent[ownerField]).action === 'skip')
    return { ...batch, records: [] };
  const hasRecordReferences = Object.keys(table.references).some((field) => field !== ownerField);
  return {
    ...batch,
    parent: remapReferences(plan, table, parent),
    records: hasRecordReferences ? records.map((record) => remapReferences(plan, table, record)) : records,
  };
}
