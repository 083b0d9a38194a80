import LotteryAnalysisScreen from '../../screens/LotteryAnalysisScreen';
import LotterySettingsScreen from '../../screens/LotterySettingsScreen';
import LotterySimulatorScreen from '../../screens/LotterySimulatorScreen';
import SimulationRunScreen from '../../screens/SimulationRunScreen';

export const LOTTERY_ROUTES = [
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
