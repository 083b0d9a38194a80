import { createAnalysisService } from './createAnalysisService';
import { createSimulationService } from './createSimulationService';

export function createLotteryService(context) {
  return { ...createAnalysisService(context), ...createSimulationService(context) };
}
