// A key is the JSON array `[sourceId, assetId, from, to]`.
const toKey = (sourceId, { assetId, from, to }) => JSON.stringify([sourceId, assetId, from, to]);

/** Returns `{ points, fetchedAt }`, or null. */
export async function findCachedPrices(executor, sourceId, request) {
  const record = await executor.readFirst('SELECT points, fetched_at FROM price_cache WHERE key = ?', [
    toKey(sourceId, request),
  ]);
  return record ? { points: JSON.parse(record.points), fetchedAt: record.fetched_at } : null;
}

/** Stores `points`, and deletes all but the `maxEntryCount` most recent entries. */
export async function saveCachedPrices(transaction, sourceId, request, points, maxEntryCount) {
  await transaction.run('INSERT OR REPLACE INTO price_cache (key, points, fetched_at) VALUES (?, ?, ?)', [
    toKey(sourceId, request),
    JSON.stringify(points),
    new Date().toISOString(),
  ]);
  await transaction.run(
    `DELETE FROM price_cache WHERE key NOT IN
       (SELECT key FROM price_cache ORDER BY fetched_at DESC, rowid DESC LIMIT CAST(? AS INTEGER))`,
    [maxEntryCount],
  );
}

/** Returns `{ assetId, from, to, fetchedAt }` for each entry of the source, most recent first. */
export function listCachedRequests(executor, sourceId) {
  return executor.readAll(
    `SELECT key ->> 1 AS assetId, key ->> 2 AS "from", key ->> 3 AS "to", fetched_at AS fetchedAt
     FROM price_cache WHERE CASE WHEN json_valid(key) THEN key ->> 0 = ? END
     ORDER BY fetched_at DESC, rowid DESC`,
    [sourceId],
  );
}
