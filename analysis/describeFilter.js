const OPERATOR_LABELS = { contains: 'contains', eq: '=', gt: '>', lt: '<', between: 'between' };

function describeCondition(columns, { columnId, operator, value, value2 }) {
  const columnName = columns.find(({ id }) => id === columnId).name;
  return `${columnName} ${OPERATOR_LABELS[operator]} ${value}${operator === 'between' ? ` and ${value2}` : ''}`;
}

/** Returns the user's text for `filter`, such as "score > 50". */
export function describeFilter(columns, filter) {
  return filter.conditions.map((condition) => describeCondition(columns, condition)).join(', ');
}
