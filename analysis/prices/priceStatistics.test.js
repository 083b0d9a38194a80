import { createSeries, toDate } from '../../tests/support/priceFixtures';
import { DAY_MS } from '../../utils/formatDate';
import { computeMovingAverage, slicePriceSeries } from './priceSeries';
import { computeChange, computePriceStatistics } from './priceStatistics';

// Weekdays from 1 March 2021 to 28 June 2024, moving by a Lehmer generator in whole cents.
function createRandomWalk() {
  const series = { dates: [], prices: [], gapIndexes: [] };
  let cents = 10_000;
  let state = 1;
  for (let date = toDate('2021-03-01'); date <= toDate('2024-06-28'); date += DAY_MS) {
    if ([0, 6].includes(new Date(date).getUTCDay())) continue;
    state = (state * 48_271) % 2_147_483_647;
    cents += (state % 301) - 147;
    series.dates.push(date);
    series.prices.push(cents / 100);
  }
  return series;
}

const closeTo = (value) => expect.closeTo(value, 12);

// The expected values come from Python's decimal, datetime and statistics modules, on the same walk.
describe('on a random walk of 870 prices', () => {
  const series = createRandomWalk();
  let statistics;

  beforeAll(async () => {
    statistics = await computePriceStatistics(series);
  });

  test('the change is exact in cents', () => {
    expect(statistics.change).toEqual({ amount: -11.24, ratio: closeTo(-0.11280610196708149) });
  });

  test('the annualized return compounds over calendar time', () => {
    expect(statistics.annualizedReturn).toEqual(closeTo(-0.035341764043790636));
  });

  test('the volatility is the annualized sample deviation of log returns', () => {
    expect(statistics.volatility).toEqual(closeTo(0.17220618789500003));
  });

  test('the maximum drawdown has its peak and trough', () => {
    expect(statistics.maxDrawdown).toEqual({
      ratio: closeTo(-0.38855077976416885),
      peakDate: toDate('2021-06-09'),
      troughDate: toDate('2023-07-24'),
    });
  });

  test('the high and the low have their dates', () => {
    expect(statistics.high).toEqual({ price: 105.16, date: toDate('2021-06-09') });
    expect(statistics.low).toEqual({ price: 64.3, date: toDate('2023-07-24') });
  });

  test('each year starts from the last price of the year before', () => {
    expect(statistics.yearlyReturns).toEqual([
      { year: 2021, ratio: closeTo(-0.12053392211963067), startDate: toDate('2021-03-01'), endDate: null },
      { year: 2022, ratio: closeTo(-0.0977975579139564), startDate: null, endDate: null },
      { year: 2023, ratio: closeTo(0.14014672400708322), startDate: null, endDate: null },
      { year: 2024, ratio: closeTo(-0.019303305968493455), startDate: null, endDate: toDate('2024-06-28') },
    ]);
  });

  test('the last year has figures of its own', async () => {
    const lastYear = slicePriceSeries(series, series.dates.indexOf(toDate('2023-06-28')));

    expect(await computePriceStatistics(lastYear)).toMatchObject({
      change: { amount: 21.39, ratio: closeTo(0.31920608864348604) },
      annualizedReturn: closeTo(0.31845740812826673),
      volatility: closeTo(0.17983659097866259),
      maxDrawdown: { ratio: closeTo(-0.16823417520870765), troughDate: toDate('2024-04-18') },
    });
  });

  test('the 50-price average does not drift', async () => {
    expect((await computeMovingAverage(series.prices, 50)).at(-1)).toBeCloseTo(85.3234, 10);
  });
});

test('a change has no binary rounding error', () => {
  expect(computeChange(1.0994, 1.1107).amount).toBe(0.0113);
});

test('a change from a negative price has an amount but no ratio', () => {
  expect(computeChange(-37.63, 10.01)).toEqual({ amount: 47.64, ratio: null });
});

test('a negative price leaves volatility undefined and takes the drawdown past 100%', async () => {
  const statistics = await computePriceStatistics(
    createSeries({ '2020-03-02': 20, '2020-04-20': -30, '2020-05-29': 35 }),
  );

  expect(statistics).toMatchObject({ volatility: null, maxDrawdown: { ratio: -2.5 } });
});

test('prices that are never above zero have no return and no drawdown', async () => {
  const statistics = await computePriceStatistics(createSeries({ '2020-01-01': -1, '2021-01-01': -2 }));

  expect(statistics).toMatchObject({ annualizedReturn: null, maxDrawdown: null });
});

test('less than four weeks is not annualized', async () => {
  expect(
    (await computePriceStatistics(createSeries({ '2020-01-01': 1, '2020-01-28': 2 }))).annualizedReturn,
  ).toBeNull();
});

test('a single price has no change, volatility or yearly return', async () => {
  expect(await computePriceStatistics(createSeries({ '2020-01-01': 5 }))).toMatchObject({
    change: { amount: 0, ratio: 0 },
    volatility: null,
    yearlyReturns: [],
  });
});

test('a year after a year without prices starts from its own first price', async () => {
  const series = createSeries({ '2008-12-09': 290, '2018-02-01': 125, '2018-12-31': 150 });

  expect((await computePriceStatistics(series)).yearlyReturns).toEqual([
    { year: 2018, ratio: 0.2, startDate: toDate('2018-02-01'), endDate: null },
  ]);
});
