import { DAY_MS, formatIsoDate } from '../../utils/formatDate';

const PRODUCTS = ['Crème brûlée', 'Зелёный чай', 'Καφές', 'Tea & <b>cake</b>', '=1+1', 'Sandwich "club"'];
const NOTE_WORDS =
  'Delivered before noon to the warehouse and checked against the order by the morning shift'.split(' ');

/** Matches the first cell of each row. */
export const ROW_KEY_PATTERN = /K\d{5}Z/;
const formatRowKey = (rowIndex) => `K${String(rowIndex).padStart(5, '0')}Z`;

function createTable(name, rowCount, columns) {
  const keyedColumns = [{ name: 'Order', type: 'text', createCell: formatRowKey }, ...columns];
  return {
    name,
    columns: keyedColumns.map(({ createCell, ...column }) => column),
    rows: Array.from({ length: rowCount }, (_, rowIndex) =>
      keyedColumns.map(({ createCell }) => createCell(rowIndex)),
    ),
  };
}

const ORDER_COLUMNS = [
  { name: 'Date', type: 'date', createCell: (index) => formatIsoDate(Date.UTC(2024, 0, 1) + index * DAY_MS) },
  { name: 'Product', type: 'text', createCell: (index) => PRODUCTS[index % PRODUCTS.length] },
  { name: 'Postcode', type: 'text', createCell: (index) => String(index * 7).padStart(5, '0') },
  {
    name: 'Total',
    type: 'number',
    createCell: (index) => (((index * 7_919) % 100_000) / 100 - 50).toFixed(2),
  },
];

const createNote = (index) => {
  // One note is higher than a page.
  const wordCount = index === 20 ? 600 : (index * 5) % 23;
  return Array.from({ length: wordCount }, (_, wordIndex) => NOTE_WORDS[wordIndex % NOTE_WORDS.length]).join(
    ' ',
  );
};

export const NARROW_TABLE = createTable('Orders', 130, [
  ...ORDER_COLUMNS,
  { name: 'Note', type: 'text', createCell: createNote },
]);

export const WIDE_TABLE = createTable(
  'Readings',
  70,
  Array.from({ length: 39 }, (_, columnIndex) => ({
    name: `Sensor ${columnIndex + 1} reading`,
    type: 'number',
    createCell: (rowIndex) => `${rowIndex + 100}.${columnIndex + 101}`,
  })),
);

/** Large enough for the streamed XLSX writer. */
export const LONG_TABLE = createTable('Long', 6_000, ORDER_COLUMNS);
