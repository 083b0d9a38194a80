import ChartExportScreen from '../../screens/ChartExportScreen';
import ExportScreen from '../../screens/ExportScreen';
import RecentExportsScreen from '../../screens/RecentExportsScreen';
import SaveWorkbookScreen from '../../screens/SaveWorkbookScreen';
import ShareCsvScreen from '../../screens/ShareCsvScreen';
import { OVERLAY_ROUTE_OPTIONS } from '../overlayRouteOptions';

export const EXPORT_ROUTES = [
  { name: 'Export', component: ExportScreen },
  { name: 'ChartExport', component: ChartExportScreen },
  { name: 'RecentExports', component: RecentExportsScreen },
  { name: 'ShareCsv', component: ShareCsvScreen, options: OVERLAY_ROUTE_OPTIONS },
  { name: 'SaveWorkbook', component: SaveWorkbookScreen, options: OVERLAY_ROUTE_OPTIONS },
];
