import PriceSourceChooser from '../components/prices/PriceSourceChooser';
import DatasetPricesScreen from './DatasetPricesScreen';

/** Offers the sources of prices, unless `datasetId` already names one. */
const LiveChartScreen = ({ route }) =>
  route.params?.datasetId ? <DatasetPricesScreen route={route} /> : <PriceSourceChooser />;

export default LiveChartScreen;
