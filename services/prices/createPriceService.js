import { liveChart } from '../../analysis/charts/prices/live';
import { findComparableColumns } from '../../analysis/charts/prices/priceFields';
import { createInitialConfig } from '../../analysis/charts/suggestCharts';
import { buildPointTable, selectPoints } from '../../analysis/prices/pricePoints';
import { findCachedPrices, listCachedRequests, saveCachedPrices } from '../../database/priceCacheRepository';
import { throwIfAborted } from '../../utils/cancellation';
import { DAY_MS, getLocalToday } from '../../utils/formatDate';
import { PRICE_ADDRESS_KEY, validatePriceAddress } from './priceAddress';
import { createPriceRequest } from './priceRequest';

const MAX_CACHE_ENTRY_COUNT = 30;
const TEST_DAY_COUNT = 90;

const hasColumnType = ({ columns }, type) => columns.some((column) => column.type === type);

/** A `request` comes from `createPriceRequest`. docs/prices.md describes `adapters.priceSource`. */
export function createPriceService({ adapters, database, changes, services }) {
  const { priceSource, secretStorage } = adapters;
  const getPriceAddress = () => secretStorage.getItem(PRICE_ADDRESS_KEY);

  async function savePriceAddress(address) {
    await secretStorage.setItem(PRICE_ADDRESS_KEY, validatePriceAddress(address));
    changes.reportChange('prices');
  }

  async function removePriceAddress() {
    await secretStorage.removeItem(PRICE_ADDRESS_KEY);
    changes.reportChange('prices');
  }

  async function fetchPoints({ assetId, from, to }, options) {
    const points = await priceSource.fetch(assetId, from, to, options);
    throwIfAborted(options.signal);
    return selectPoints(points, { from, to });
  }

  /** Returns the recent points of `assetId` from `address`, without storing either. */
  async function testPriceAddress(address, assetId, { signal } = {}) {
    const options = { signal, address: validatePriceAddress(address) };
    const today = getLocalToday();
    return fetchPoints(createPriceRequest(assetId, today - TEST_DAY_COUNT * DAY_MS, today), options);
  }

  /**
   * Returns `{ points }` from the price source. If that fails and the request is cached, returns
   * `{ points, cachedAt, failure }` instead of throwing the failure.
   */
  async function fetchPrices(request, { signal } = {}) {
    const sourceId = await priceSource.getSourceId();
    let points;
    try {
      points = await fetchPoints(request, { signal });
    } catch (failure) {
      throwIfAborted(signal);
      const cached = await findCachedPrices(database, sourceId, request);
      if (!cached) throw failure;
      return { points: cached.points, cachedAt: cached.fetchedAt, failure };
    }
    await database.runTransaction((transaction) =>
      saveCachedPrices(transaction, sourceId, request, points, MAX_CACHE_ENTRY_COUNT),
    );
    changes.reportChange('prices');
    return { points };
  }

  /** Returns `{ isReady, recentRequests }`. The source is not ready until it has an address. */
  async function loadOnlineStatus() {
    const sourceId = await priceSource.getSourceId();
    return { isReady: sourceId !== null, recentRequests: await listCachedRequests(database, sourceId) };
  }

  /** Returns the datasets that have a date and a number column. */
  async function listPriceDatasets() {
    const { listDatasets, getDataset } = services.datasets;
    const datasets = await Promise.all((await listDatasets()).map(({ id }) => getDataset(id)));
    return datasets.filter((dataset) => hasColumnType(dataset, 'date') && hasColumnType(dataset, 'number'));
  }

  /** Returns `{ dataset, chart }`, where `chart` is an unsaved live chart with the likeliest columns. */
  async function loadLiveDraft(datasetId) {
    const dataset = await services.datasets.getDataset(datasetId);
    const config = createInitialConfig(liveChart, await services.charts.loadProfile(dataset));
    return { dataset, chart: { datasetId, type: liveChart.type, config } };
  }

  /** Returns the live chart model of the dataset's last year, without candles. */
  async function loadQuoteModel(datasetId, options) {
    const { chart } = await loadLiveDraft(datasetId);
    const { xColumnId, yColumnIds, groupColumnId } = chart.config;
    const config = { xColumnId, yColumnIds, groupColumnId, range: '1Y' };
    return services.charts.loadChartModel({ ...chart, config }, options);
  }

  /** Returns `{ dataset, columnName, series }` for each dataset that can add a series to `chart`. */
  async function listComparisonCandidates({ datasetId, config, comparedSeries = [] }) {
    const usedSeries = [{ datasetId, yColumnId: config.yColumnIds?.[0] }, ...comparedSeries];
    const candidates = [];
    for (const dataset of await listPriceDatasets()) {
      const usedColumnIds = usedSeries
        .filter((series) => series.datasetId === dataset.id)
        .map(({ yColumnId }) => yColumnId);
      const columns = findComparableColumns(await services.charts.loadProfile(dataset), usedColumnIds);
      if (!columns) continue;
      const series = { datasetId: dataset.id, xColumnId: columns.date.id, yColumnId: columns.price.id };
      candidates.push({ dataset, columnName: columns.price.name, series });
    }
    return candidates;
  }

  return {
    loadQuoteModel,
    listComparisonCandidates,
    getPriceAddress,
    savePriceAddress,
    removePriceAddress,
    testPriceAddress,
    fetchPrices,
    loadOnlineStatus,
    listPriceDatasets,
    loadLiveDraft,
    hasPriceAddress: async () => Boolean(await getPriceAddress()),
    savePointsAsDataset: async (assetId, points, options) =>
      services.datasets.createDataset(
        { name: assetId, sourceType: 'online', ...(await buildPointTable(points)) },
        options,
      ),
  };
}
