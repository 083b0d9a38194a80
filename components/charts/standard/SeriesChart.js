import BarChart, { countBarChartPages } from './BarChart';
import LineChart from './LineChart';

/** Draws the single and multiple types, whose columns decide between lines and bars. */
const SeriesChart = (props) =>
  props.model.form === 'bars' ? <BarChart {...props} /> : <LineChart {...props} />;

export function countSeriesPages(model) {
  return model.form === 'bars' ? countBarChartPages(model) : 1;
}

export default SeriesChart;
