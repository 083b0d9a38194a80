import { memo } from 'react';

import { describeValue } from '../../analysis/describeValue';
import { parseEditedCell } from '../../analysis/typedValues';
import { createValueParser, isEmptyCell } from '../../analysis/values';
import { COLUMN_TYPES } from '../../data/columnTypes';
import { getUserMessage } from '../../utils/messages';
import ValueField from '../ValueField';

// A single-line input would drop the line breaks of a cell, and hide the end of a long one.
const MAX_SINGLE_LINE_LENGTH = 32;

/** Returns the `{ hint, error }` for `text` that the user typed into a cell of `column`. */
export function checkEditedCell(text, column) {
  try {
    const { cell, value } = parseEditedCell(text, column);
    if (value !== null) return { hint: `Reads as ${describeValue(value, column)}` };
    return { hint: column.type !== 'text' && cell !== '' ? 'Counts as empty' : undefined };
  } catch (error) {
    return { error: getUserMessage(error) };
  }
}

function checkStoredCell(cell, column) {
  const isMismatched = !isEmptyCell(cell, column) && createValueParser(column)(cell) === null;
  const typeName = COLUMN_TYPES[column.type].label.toLowerCase();
  return { hint: isMismatched ? `Not a ${typeName}, so charts leave it out` : undefined };
}

/** The field of one cell. `editedText` is undefined until the user changes the stored `cell`. */
const CellField = ({ column, cell, editedText, onEdit }) => (
  <ValueField
    column={column}
    label={column.name}
    value={editedText ?? cell}
    placeholder={COLUMN_TYPES[column.type].label}
    multiline={column.type === 'text' && (cell.length > MAX_SINGLE_LINE_LENGTH || cell.includes('\n'))}
    onChangeText={(text) => onEdit(column.id, text === cell ? undefined : text)}
    {...(editedText === undefined ? checkStoredCell(cell, column) : checkEditedCell(editedText, column))}
  />
);

export default memo(CellField);
