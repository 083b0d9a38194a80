/** Returns a cache that evicts the least recently used entry beyond `maxEntryCount`. */
export function createLruCache(maxEntryCount) {
  const entries = new Map();

  function set(key, value) {
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > maxEntryCount) entries.delete(entries.keys().next().value);
  }

  function get(key) {
    const value = entries.get(key);
    if (value !== undefined) set(key, value);
    return value;
  }

  return { get, set };
}
