import LineChart from './LineChart';
import PieChart from './PieChart';

export const STANDARD_RENDERERS = {
  single: { Renderer: LineChart },
  pie: { Renderer: PieChart },
  yearly: { Renderer: LineChart },
};
