import { comparisonChart } from './comparison';
import { liveChart } from './live';

export const PRICE_DEFINITIONS = [liveChart, comparisonChart];
