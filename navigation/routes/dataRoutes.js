import DatasetScreen from '../../screens/DatasetScreen';
import RowEditorScreen from '../../screens/RowEditorScreen';
import SearchScreen from '../../screens/SearchScreen';

export const DATA_ROUTES = [
  { name: 'Dataset', component: DatasetScreen },
  { name: 'RowEditor', component: RowEditorScreen },
  { name: 'Search', component: SearchScreen },
];
