import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import ChartView from '../../components/charts/ChartView';
import { AdaptersContext } from '../../hooks/contexts';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { loadChart } from './chartModels';

export const getDay = (index) => formatIsoDate(Date.UTC(2024, 0, 1) + index * DAY_MS);
export const playSelectionHaptic = jest.fn();
export const Providers = ({ children }) => (
  <GestureHandlerRootView>
    <AdaptersContext.Provider value={{ playSelectionHaptic }}>{children}</AdaptersContext.Provider>
  </GestureHandlerRootView>
);

export const renderChart = (model, props) =>
  render(<ChartView model={model} {...props} />, { wrapper: Providers });

export async function drawChart(csv, type, config, props) {
  const chart = await loadChart(csv, type, config);
  const onShowRows = jest.fn();
  renderChart(chart.model, { onShowRows, ...props });
  return { ...chart, onShowRows };
}

export const fireGesture = (testId, events) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      ...events.map((event) => ({ state: State.ACTIVE, ...event })),
      { state: State.END },
    ]),
  );
export const tapAt = (x, y = 50) => fireGesture('select', [{ x, y }]);
export const scrubTo = (x) => fireGesture('scrub', [{ x }, { x }]);
export const pinchAt = (focalX, scale) =>
  fireGesture('zoom', [
    { focalX, scale: 1 },
    { focalX, scale },
  ]);
export const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
export const getReadout = () => within(screen.getByTestId('chart-readout'));
