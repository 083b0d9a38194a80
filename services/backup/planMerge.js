import { listIdentities } from '../../database/backupRepository';
import { ROOT_TABLES } from '../../database/backupTables';
import { createChecksum } from '../../utils/createChecksum';
import { createContentIndex } from './createContentIndex';
import { forEachStoredBatch } from './storedBatches';

// A chart's filter gets a new id whenever the chart is saved, so it is compared by content.
const isFilterReference = ({ tableName }) => tableName === 'search_filters';

/** Hashes a record of `contents` as it would be stored, with the ids that `resolveId` gives. */
function computeHash(contents, { checksum, references }, resolveId) {
  const referenceKeys = references.map((reference) => {
    if (reference.id === null) return null;
    if (isFilterReference(reference)) return contents.search_filters.get(reference.id).checksum.getHex();
    return resolveId(reference);
  });
  const hash = createChecksum();
  hash.appendText(JSON.stringify([checksum.getHex(), referenceKeys]));
  return hash.getHex();
}

// The stored records are read in the file's scope, so a file of one dataset matches that dataset.
async function indexStoredContents(database, { datasetId, contents: fileContents }, options) {
  const { contents, addBatch } = createContentIndex();
  const includesParent = (parent) => !parent.dataset_id || fileContents.datasets.has(parent.dataset_id);
  await forEachStoredBatch(
    database,
    { datasetId, includesParent },
    (range, recordsJson) => addBatch({ ...range, records: JSON.parse(recordsJson) }),
    options,
  );
  return contents;
}

/**
 * Decides what a merge does with each root record of an inspected file. `plan[tableName]` maps the
 * record's id to `{ action, targetId, hash }`, where `action` is 'skip', 'add' or 'copy' and
 * `targetId` is the id that references to it must hold. The caller must hold writes.
 */
export async function planMerge({ database, adapters }, inspection, options) {
  const storedContents = await indexStoredContents(database, inspection, options);
  const plan = {};
  const getTargetId = ({ tableName, id }) => plan[tableName].get(id).targetId;
  const isRemapped = (reference) => reference.id !== null && getTargetId(reference) !== reference.id;

  for (const table of ROOT_TABLES) {
    const identities = await listIdentities(database, table);
    const storedIds = new Set(identities.map(({ id }) => id));
    const copyIdsByOrigin = new Map(
      identities.map(({ id, originId, originHash }) => [`${originId}/${originHash}`, id]),
    );

    const planRecord = (id, content) => {
      const hash = computeHash(inspection.contents, content, getTargetId);
      const storedContent = storedContents[table.name].get(id);
      const isStored =
        storedContent && computeHash(storedContents, storedContent, (reference) => reference.id) === hash;
      const matchingId = isStored ? id : copyIdsByOrigin.get(`${id}/${hash}`);
      if (matchingId) return { action: 'skip', targetId: matchingId, hash };
      if (!storedIds.has(id) && !content.references.some(isRemapped))
        return { action: 'add', targetId: id, hash };
      return { action: 'copy', targetId: adapters.createId(), hash };
    };

    plan[table.name] = new Map(
      [...inspection.contents[table.name]].map(([id, content]) => [id, planRecord(id, content)]),
    );
  }
  return plan;
}

/** Returns the action for each dataset, and how many datasets, charts and other records `plan` stores. */
export function summarizeMergePlan(plan) {
  const countStored = (tableName) =>
    [...plan[tableName].values()].filter(({ action }) => action !== 'skip').length;
  return {
    actionsByDatasetId: new Map([...plan.datasets].map(([id, { action }]) => [id, action])),
    datasetCount: countStored('datasets'),
    chartCount: countStored('charts'),
    otherCount: countStored('lottery_configs') + countStored('simulation_runs') + countStored('export_jobs'),
  };
}
