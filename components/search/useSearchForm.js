import { useCallback, useMemo, useState } from 'react';

import { createDraft, resolveDraft, toDraft } from '../../analysis/conditionDrafts';
import { getConditionColumn } from '../../analysis/filters';

/**
 * The state of the Search form. Each of `entries` is `{ draft, column }` with the result of
 * `resolveDraft`. `filter` is null while a value is invalid, and keeps its identity until it differs.
 */
export function useSearchForm(columns, initialFilter) {
  const [text, setText] = useState(initialFilter?.text ?? '');
  const [drafts, setDrafts] = useState(
    () => initialFilter?.conditions.map(toDraft) ?? [createDraft(columns[0])],
  );
  // A search that arrives complete opens on its results.
  const [openIndex, setOpenIndex] = useState(initialFilter ? null : 0);

  const entries = drafts.map((draft) => {
    const column = getConditionColumn(columns, draft);
    return { draft, column, ...resolveDraft(draft, column) };
  });
  const conditions = entries.map(({ condition }) => condition).filter(Boolean);
  const isInvalid = entries.some((entry) => entry.isInvalid);
  const filterJson = JSON.stringify(isInvalid ? null : { conditions, text: text.trim() });
  const filter = useMemo(() => JSON.parse(filterJson), [filterJson]);

  function addCondition() {
    setDrafts([...drafts, createDraft(columns[0])]);
    setOpenIndex(drafts.length);
  }

  function removeOpenCondition() {
    setDrafts(drafts.filter((_, index) => index !== openIndex));
    setOpenIndex(null);
  }

  const clearSearch = useCallback(() => {
    setText('');
    setDrafts([createDraft(columns[0])]);
    setOpenIndex(0);
  }, [columns]);

  return {
    text,
    entries,
    openIndex,
    filter,
    setText,
    setOpenIndex,
    addCondition,
    removeOpenCondition,
    clearSearch,
    changeOpenCondition: (draft) =>
      setDrafts(drafts.map((other, index) => (index === openIndex ? draft : other))),
  };
}
