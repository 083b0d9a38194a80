import { useState } from 'react';

/**
 * Returns `[value, setValue]` for a choice made on a chart, such as its visible series. It starts
 * as `model[key]` and changes at once; `onChangeConfig`, where there is one, also stores it.
 */
export function useConfigChoice(model, key, onChangeConfig) {
  const [choice, setChoice] = useState(null);

  function setValue(value) {
    setChoice({ model, value });
    onChangeConfig?.({ [key]: value });
  }

  return [choice?.model === model ? choice.value : model[key], setValue];
}
