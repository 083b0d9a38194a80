import { calendarChart } from './calendar';
import { ganttChart } from './gantt';
import { histogramChart } from './histogram';
import { multipleChart } from './multiple';
import { pieChart } from './pie';
import { rankingChart } from './ranking';
import { scatterChart } from './scatter';
import { singleChart } from './single';
import { summaryChart } from './summary';
import { yearlyChart } from './yearly';

export const STANDARD_DEFINITIONS = [
  singleChart,
  multipleChart,
  summaryChart,
  pieChart,
  rankingChart,
  yearlyChart,
  ganttChart,
  calendarChart,
  scatterChart,
  histogramChart,
];
