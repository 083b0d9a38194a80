import DatasetPricesScreen from '../../screens/DatasetPricesScreen';
import LiveChartScreen from '../../screens/LiveChartScreen';
import OnlinePricesScreen from '../../screens/OnlinePricesScreen';
import PriceAddressScreen from '../../screens/PriceAddressScreen';

export const PRICE_ROUTES = [
  { name: 'LiveChart', component: LiveChartScreen },
  { name: 'DatasetPrices', component: DatasetPricesScreen },
  { name: 'OnlinePrices', component: OnlinePricesScreen },
  { name: 'PriceAddress', component: PriceAddressScreen },
];
