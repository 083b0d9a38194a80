import { parseEditedCell } from '../../analysis/typedValues';
import { createRowParser } from '../../analysis/values';
import { updateDataset } from '../../database/datasetRepository';
import { deleteRow as deleteStoredRow, listRowsByIndex, saveRows } from '../../database/rowRepository';
import { AppError } from '../../utils/AppError';
import { MAX_ROW_COUNT } from '../../utils/limits';
import { openTotalsRow } from './openTotalsRow';
import { readDataset, readRowCells } from './readRecords';

const MAX_UNDO_STEP_COUNT = 100;

function applyEdits(columns, cells, edits) {
  return columns.map((column) =>
    edits.has(column.id) ? parseEditedCell(edits.get(column.id), column).cell : (cells[column.index] ?? ''),
  );
}

// A row change is `{ rows, fields }`: the `{ index, cells }` to store, with null cells for a row to
// delete, and the dataset's fields that follow from that. The first row is the one that the user changed.
async function writeRowChange(transaction, dataset, { rows, fields }) {
  const parseRow = createRowParser(dataset.columns);
  for (const { index, cells } of rows) {
    if (cells) await saveRows(transaction, dataset.id, index, [[cells, parseRow(cells)]]);
    else await deleteStoredRow(transaction, dataset.id, index);
  }
  await updateDataset(transaction, dataset.id, fields);
}

async function readInverseChange(transaction, dataset, { rows }) {
  const rowIndexes = rows.map(({ index }) => index);
  const storedRows = await listRowsByIndex(transaction, dataset.id, rowIndexes);
  const { rowCount, nextRowIndex, totalsRowIndex, hasEdits } = dataset;
  return {
    rows: rowIndexes.map((index) => storedRows.find((row) => row.index === index) ?? { index, cells: null }),
    fields: { rowCount, nextRowIndex, totalsRowIndex, hasEdits },
  };
}

/** Extends the `change` of one row to the totals row, which is recalculated and stays below a new row. */
async function includeTotalsRow(transaction, dataset, change) {
  const [row] = change.rows;
  const totalsRow = row.index === dataset.totalsRowIndex ? null : await openTotalsRow(transaction, dataset);
  if (!totalsRow) return change;
  const [storedRow] = await listRowsByIndex(transaction, dataset.id, [row.index]);
  if (storedRow) totalsRow.removeRow(storedRow.cells);
  if (row.cells) totalsRow.addRow(row.cells);
  const cells = totalsRow.getCells();
  if (storedRow) return { ...change, rows: [row, { index: totalsRow.index, cells }] };

  const totalsRowIndex = row.index + 1;
  return {
    rows: [row, { index: totalsRow.index, cells: null }, { index: totalsRowIndex, cells }],
    fields: { ...change.fields, totalsRowIndex, nextRowIndex: totalsRowIndex + 1 },
  };
}

/** Edits, adds and deletes rows. `edits` maps column ids to the text that the user typed. */
export function createRowEditing({ database, changes }) {
  // `{ revision, undoSteps }` by dataset id. The steps apply only to the revision that they left.
  const historiesById = new Map();

  function listUndoSteps(dataset) {
    const history = historiesById.get(dataset.id);
    return history?.revision === dataset.revision ? history.undoSteps : [];
  }

  // `planChange(transaction, dataset)` returns the row change and the undo steps that remain after it.
  async function commitChange(datasetId, planChange) {
    const { rowIndex, history } = await database.runTransaction(async (transaction) => {
      const dataset = await readDataset(transaction, datasetId);
      const { change, undoSteps } = await planChange(transaction, dataset);
      await writeRowChange(transaction, dataset, change);
      const { revision } = await readDataset(transaction, datasetId);
      return { rowIndex: change.rows[0].index, history: { revision, undoSteps } };
    });
    historiesById.set(datasetId, history);
    changes.reportChange('datasets');
    return rowIndex;
  }

  function commitEdit(datasetId, kind, buildChange) {
    return commitChange(datasetId, async (transaction, dataset) => {
      const change = await includeTotalsRow(transaction, dataset, await buildChange(transaction, dataset));
      const undoStep = { kind, change: await readInverseChange(transaction, dataset, change) };
      return {
        change: { ...change, fields: { ...change.fields, hasEdits: true } },
        undoSteps: [...listUndoSteps(dataset), undoStep].slice(-MAX_UNDO_STEP_COUNT),
      };
    });
  }

  /** Only the edited cells are validated, so an existing mismatch does not block the save. */
  const updateRow = (datasetId, rowIndex, edits) =>
    commitEdit(datasetId, 'update', async (transaction, dataset) => {
      const cells = applyEdits(dataset.columns, await readRowCells(transaction, datasetId, rowIndex), edits);
      return { rows: [{ index: rowIndex, cells }] };
    });

  /** Appends a row and resolves to its index. */
  const addRow = (datasetId, edits) =>
    commitEdit(datasetId, 'add', (transaction, { columns, rowCount, nextRowIndex }) => {
      if (rowCount >= MAX_ROW_COUNT) {
        throw new AppError('DATASET_FULL', `rowCount ${rowCount} has reached MAX_ROW_COUNT ${MAX_ROW_COUNT}`);
      }
      return {
        rows: [{ index: nextRowIndex, cells: applyEdits(columns, [], edits) }],
        fields: { rowCount: rowCount + 1, nextRowIndex: nextRowIndex + 1 },
      };
    });

  const deleteRow = (datasetId, rowIndex) =>
    commitEdit(datasetId, 'delete', async (transaction, { rowCount, totalsRowIndex }) => {
      await readRowCells(transaction, datasetId, rowIndex);
      return {
        rows: [{ index: rowIndex, cells: null }],
        fields: {
          rowCount: rowCount - 1,
          totalsRowIndex: totalsRowIndex === rowIndex ? null : totalsRowIndex,
        },
      };
    });

  const undoLastEdit = (datasetId) =>
    commitChange(datasetId, (transaction, dataset) => {
      const undoSteps = listUndoSteps(dataset);
      if (undoSteps.length === 0) {
        throw new AppError('NOTHING_TO_UNDO', `revision ${dataset.revision} has no undo step`);
      }
      return { change: undoSteps[undoSteps.length - 1].change, undoSteps: undoSteps.slice(0, -1) };
    });

  /** Returns what `undoLastEdit` would undo: 'update', 'add', 'delete' or undefined. */
  const getLastEditKind = (dataset) => listUndoSteps(dataset).slice(-1)[0]?.kind;

  return { updateRow, addRow, deleteRow, undoLastEdit, getLastEditKind };
}
