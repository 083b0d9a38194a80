import ComparedSeriesFields from './ComparedSeriesFields';
import ComparisonChart from './ComparisonChart';
import LiveChart from './LiveChart';
import { countLiveExportPages } from './LiveExportPage';

export const PRICE_RENDERERS = {
  live: { Renderer: LiveChart, countExportPages: countLiveExportPages },
  comparison: { Renderer: ComparisonChart, Settings: ComparedSeriesFields },
};
