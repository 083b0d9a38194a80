import { useState } from 'react';

import { useAdapters } from './contexts';

/**
 * Returns `[selection, toggleSelection, setSelection]` for the marks of a chart. The selection is
 * null at first and whenever `scope`, such as the model, changes. `toggleSelection` is for taps.
 */
export function useSelection(scope) {
  const { playSelectionHaptic } = useAdapters();
  const [state, setState] = useState({ scope, value: null });
  const selection = state.scope === scope ? state.value : null;

  function setSelection(value) {
    setState((current) => (current.scope === scope && current.value === value ? current : { scope, value }));
  }

  function toggleSelection(value) {
    playSelectionHaptic();
    setSelection(value === selection ? null : value);
  }

  return [selection, toggleSelection, setSelection];
}
