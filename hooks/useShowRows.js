import { useNavigation } from '@react-navigation/native';

/** Returns `showRows(selection)` for a mark of `chart`. `selection` is `{ rowIndex }` or `{ conditions }`. */
export function useShowRows({ datasetId, filter }) {
  const navigation = useNavigation();
  return function showRows({ rowIndex, conditions }) {
    if (!conditions) {
      navigation.push('RowEditor', { datasetId, rowIndex });
      return;
    }
    navigation.push('Search', {
      datasetId,
      filter: { text: filter?.text ?? '', conditions: [...(filter?.conditions ?? []), ...conditions] },
    });
  };
}
