import ImportScreen from '../../screens/ImportScreen';

export const IMPORT_ROUTES = [{ name: 'Import', component: ImportScreen }];
