import BarList, { countBarListPages } from './BarList';
import CalendarChart, { countCalendarPages } from './CalendarChart';
import GanttChart, { countGanttPages } from './GanttChart';
import HistogramChart from './HistogramChart';
import PieChart, { countPiePages } from './PieChart';
import ScatterChart from './ScatterChart';
import SeriesChart, { countSeriesPages } from './SeriesChart';
import SummaryChart, { countSummaryPages } from './SummaryChart';
import YearlyChart from './YearlyChart';

export const STANDARD_RENDERERS = {
  single: { Renderer: SeriesChart, countExportPages: countSeriesPages },
  multiple: { Renderer: SeriesChart, countExportPages: countSeriesPages },
  summary: { Renderer: SummaryChart, countExportPages: countSummaryPages },
  pie: { Renderer: PieChart, countExportPages: countPiePages },
  ranking: { Renderer: BarList, countExportPages: countBarListPages },
  yearly: { Renderer: YearlyChart },
  gantt: { Renderer: GanttChart, countExportPages: countGanttPages },
  calendar: { Renderer: CalendarChart, countExportPages: countCalendarPages },
  scatter: { Renderer: ScatterChart },
  histogram: { Renderer: HistogramChart },
};
