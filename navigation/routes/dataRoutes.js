import DatasetScreen from '../../screens/DatasetScreen';

export const DATA_ROUTES = [{ name: 'Dataset', component: DatasetScreen }];
