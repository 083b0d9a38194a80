import ComparedSeriesFields from './ComparedSeriesFields';
import ComparisonChart from './ComparisonChart';
import LiveChart from './LiveChart';

export const PRICE_RENDERERS = {
  live: { Renderer: LiveChart },
  comparison: { Renderer: ComparisonChart, Settings: ComparedSeriesFields },
};
