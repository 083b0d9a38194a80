export const NUMERIC_TYPES = ['number', 'lat', 'lon'];
export const ALL_TYPES = ['text', 'date', ...NUMERIC_TYPES];

const TYPE_NOUNS = { number: 'number', date: 'date', text: 'text', lat: 'latitude', lon: 'longitude' };

/** Returns the columns that `config` assigns to `role` and that the role accepts. */
export function getRoleColumns(role, config, columns) {
  return [config[role.key] ?? []]
    .flat()
    .slice(0, role.maxCount ?? 1)
    .map((columnId) => columns.find(({ id }) => id === columnId))
    .filter((column) => column && role.accepts.includes(column.type));
}

/** Returns the ids that `config` assigns to `role` and whose column is gone or has a type that the role refuses. */
export function listUnusableColumnIds(role, config, columns) {
  const usableIds = getRoleColumns(role, config, columns).map(({ id }) => id);
  return [config[role.key] ?? []]
    .flat()
    .slice(0, role.maxCount ?? 1)
    .filter((columnId) => !usableIds.includes(columnId));
}

/**
 * Returns the user's text for the first column of `config` that has become unusable, or null. Drawing
 * without it would turn a sum into a count of rows, or merge groups, under the same title.
 */
export function describeUnusableColumn(definition, config, columns) {
  for (const role of definition.roles) {
    const [columnId] = listUnusableColumnIds(role, config, columns);
    if (columnId === undefined) continue;
    const column = columns.find(({ id }) => id === columnId);
    return column
      ? `“${column.name}” is now a ${TYPE_NOUNS[column.type]} column. Change its type back, or choose another column for “${role.label}”.`
      : `The dataset no longer has the column for “${role.label}”. Choose another.`;
  }
  return null;
}

/** Returns the title that the user typed, or else `defaultTitle`. */
export function resolveTitle(typedTitle, defaultTitle) {
  return typedTitle?.trim() || defaultTitle;
}

/** Returns `config` with the default of each option that it lacks. */
export function applyOptionDefaults(definition, config) {
  const defaults = Object.fromEntries(definition.options.map(({ key, defaultValue }) => [key, defaultValue]));
  return { ...defaults, ...config };
}

/** Returns the first required role that has no usable column in `config`, or undefined. */
export function findUnfilledRole(definition, config, columns) {
  return definition.roles.find(
    (role) => !role.isOptional && getRoleColumns(role, config, columns).length === 0,
  );
}

/** Returns the user's text for the columns that `definition` needs and `columns` lack, or null. */
export function describeMissingColumns(definition, columns) {
  const missingNouns = definition.roles
    .filter((role) => !role.isOptional && !columns.some(({ type }) => role.accepts.includes(type)))
    .map((role) => `a ${TYPE_NOUNS[role.accepts[0]]} column`);
  return missingNouns.length > 0 ? `Needs ${[...new Set(missingNouns)].join(' and ')}` : null;
}
