import { formatReading } from '../../analysis/detection/describeQuestion';
import { createValueParser, isEmptyCell } from '../../analysis/values';
import { COLUMN_TYPES } from '../../data/columnTypes';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ColumnFormatFields from './ColumnFormatFields';

/** Says how `column` reads its first mismatched cell, or else its first value. */
function describeReading(column, cells) {
  const filledCells = cells.filter((cell) => !isEmptyCell(cell, column));
  if (column.type === 'text' || filledCells.length === 0) return null;
  const parseValue = createValueParser(column);
  const mismatchedCell = filledCells.find((cell) => parseValue(cell) === null);
  if (mismatchedCell) {
    const typeName = COLUMN_TYPES[column.type].label.toLowerCase();
    const excerpt = mismatchedCell.trim().slice(0, 40);
    return {
      tone: 'warning',
      message: `“${excerpt}” is not a ${typeName}. It keeps its text, and charts leave it out.`,
    };
  }
  const [cell] = filledCells;
  return { message: `“${cell.trim()}” is read as ${formatReading(parseValue(cell), column.type)}.` };
}

/** Overrides the type and format of one column of the preview, whose `cells` show the effect. */
const ImportColumnSheet = ({ column, cells, onChange, onClose }) => {
  const reading = describeReading(column, cells);
  return (
    <BottomSheet title={column.name} footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <ColumnFormatFields type={column.type} format={column.format} onChange={onChange} />
      {reading && <Banner {...reading} />}
    </BottomSheet>
  );
};

export default ImportColumnSheet;
