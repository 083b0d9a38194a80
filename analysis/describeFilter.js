import { matchesEmptyCells } from './filters';

const COMPARISON_SIGNS = { eq: '=', gt: '>', lt: '<' };

/** Returns the user's text for one condition, such as "score > 50". */
export function describeCondition(columns, condition) {
  const { columnId, operator, value, value2 } = condition;
  const name = columns.find(({ id }) => id === columnId)?.name ?? 'A removed column';
  if (matchesEmptyCells(condition)) return `${name} is empty`;
  if (operator === 'mismatched') return `${name} is mismatched`;
  if (operator === 'valueless') return `${name} is empty or mismatched`;
  if (operator === 'contains') return `${name} contains “${value.trim()}”`;
  if (operator === 'between') return `${name} between ${value.trim()} and ${value2.trim()}`;
  return `${name} ${COMPARISON_SIGNS[operator]} ${value.trim()}`;
}

/** Returns the user's text for `filter`, such as "score > 50, any column contains “red”". */
export function describeFilter(columns, { conditions, text = '' }) {
  const descriptions = conditions.map((condition) => describeCondition(columns, condition));
  if (text.trim() !== '') descriptions.push(`any column contains “${text.trim()}”`);
  return descriptions.join(', ');
}
