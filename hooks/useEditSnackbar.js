import { useServices, useSnackbar } from './contexts';

/** Returns `{ announceEdit(message), undoLastEdit() }`. The snackbar of an edit offers Undo. */
export function useEditSnackbar(datasetId) {
  const { data } = useServices();
  const showSnackbar = useSnackbar();

  async function undoLastEdit() {
    await data.undoLastEdit(datasetId);
    showSnackbar({ message: 'Change undone' });
  }

  return {
    undoLastEdit,
    announceEdit: (message) => showSnackbar({ message, actionLabel: 'Undo', onAction: undoLastEdit }),
  };
}
