import ChartBuilderScreen from '../screens/ChartBuilderScreen';
import ChartExportScreen from '../screens/ChartExportScreen';
import ChartTableScreen from '../screens/ChartTableScreen';
import DatasetPricesScreen from '../screens/DatasetPricesScreen';
import DatasetScreen from '../screens/DatasetScreen';
import ExportScreen from '../screens/ExportScreen';
import FullScreenChartScreen from '../screens/FullScreenChartScreen';
import ImportScreen from '../screens/ImportScreen';
import LicencesScreen from '../screens/LicencesScreen';
import LiveChartScreen from '../screens/LiveChartScreen';
import LotteryAnalysisScreen from '../screens/LotteryAnalysisScreen';
import LotterySettingsScreen from '../screens/LotterySettingsScreen';
import LotterySimulatorScreen from '../screens/LotterySimulatorScreen';
import OnlinePricesScreen from '../screens/OnlinePricesScreen';
import OpenDatabaseScreen from '../screens/OpenDatabaseScreen';
import PriceAddressScreen from '../screens/PriceAddressScreen';
import RecentExportsScreen from '../screens/RecentExportsScreen';
import ReportScreen from '../screens/ReportScreen';
import RowEditorScreen from '../screens/RowEditorScreen';
import SaveDatabaseScreen from '../screens/SaveDatabaseScreen';
import SaveWorkbookScreen from '../screens/SaveWorkbookScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShareCsvScreen from '../screens/ShareCsvScreen';
import SimulationRunScreen from '../screens/SimulationRunScreen';
import UpdateDatasetScreen from '../screens/UpdateDatasetScreen';
import TabNavigator from './TabNavigator';

/** Options for a route that draws only a sheet or a dialog over the previous screen. */
const OVERLAY_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  cardOverlayEnabled: false,
  gestureEnabled: false,
};

/** The screens of the stack. The first is shown at launch. */
export const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'ChartBuilder', component: ChartBuilderScreen },
  // A swipe from the edge pans the chart instead of leaving it.
  { name: 'FullScreenChart', component: FullScreenChartScreen, options: { gestureEnabled: false } },
  { name: 'ChartTable', component: ChartTableScreen },
  { name: 'UpdateDataset', component: UpdateDatasetScreen },
  { name: 'Report', component: ReportScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Licences', component: LicencesScreen },

  { name: 'Import', component: ImportScreen },

  { name: 'Dataset', component: DatasetScreen },
  { name: 'RowEditor', component: RowEditorScreen },
  { name: 'Search', component: SearchScreen },

  { name: 'Export', component: ExportScreen },
  { name: 'ChartExport', component: ChartExportScreen },
  { name: 'RecentExports', component: RecentExportsScreen },
  { name: 'ShareCsv', component: ShareCsvScreen, options: OVERLAY_ROUTE_OPTIONS },
  { name: 'SaveWorkbook', component: SaveWorkbookScreen, options: OVERLAY_ROUTE_OPTIONS },

  { name: 'SaveDatabase', component: SaveDatabaseScreen, options: OVERLAY_ROUTE_OPTIONS },
  // The id keeps an open screen from being reused for another file, such as a restore point.
  { name: 'OpenDatabase', component: OpenDatabaseScreen, getId: ({ params }) => params.file.uri },

  { name: 'LiveChart', component: LiveChartScreen },
  { name: 'DatasetPrices', component: DatasetPricesScreen },
  { name: 'OnlinePrices', component: OnlinePricesScreen },
  { name: 'PriceAddress', component: PriceAddressScreen },

  // With an id for each dataset, `navigate` opens an analysis above the screen that chose it.
  {
    name: 'LotteryAnalysis',
    component: LotteryAnalysisScreen,
    getId: ({ params }) => params?.datasetId ?? 'chooser',
  },
  { name: 'LotterySettings', component: LotterySettingsScreen },
  { name: 'LotterySimulator', component: LotterySimulatorScreen },
  { name: 'SimulationRun', component: SimulationRunScreen },
];
