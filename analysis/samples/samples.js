import {
  createLotteryTable,
  createNoteTable,
  createPriceTable,
  createProjectTable,
  createRouteTable,
  createSalesTable,
  createWeatherTable,
} from './sampleTables';

/**
 * The sample datasets and their charts, which together show every chart type. A chart's `config`
 * overrides the type's own choices and names columns instead of giving their ids. Lists show the
 * newest first, so the best introduction comes last.
 */
export const SAMPLES = [
  { name: 'Lottery draws', createTable: createLotteryTable, charts: [] },
  {
    name: 'Notes along the ride',
    createTable: createNoteTable,
    charts: [{ type: 'note', name: 'Stops on the ride' }],
  },
  { name: 'Bike ride', createTable: createRouteTable, charts: [{ type: 'route', name: 'The route' }] },
  {
    name: 'Weather readings',
    createTable: createWeatherTable,
    charts: [{ type: 'weather', name: 'Afternoon weather' }],
  },
  {
    name: 'Café opening plan',
    createTable: createProjectTable,
    charts: [{ type: 'gantt', name: 'From lease to opening day' }],
  },
  { name: 'Bond fund', createTable: () => createPriceTable('bonds', 52, 0.008), charts: [] },
  {
    name: 'Index fund',
    createTable: () => createPriceTable('shares', 120, 0.028),
    charts: [
      {
        type: 'comparison',
        name: 'Shares against bonds',
        comparison: { datasetName: 'Bond fund', columns: { xColumnId: 'Date', yColumnId: 'Close' } },
      },
      { type: 'live', name: 'Index fund replay' },
      { type: 'yearly', name: 'Index fund, year by year' },
      { type: 'single', name: 'Index fund price' },
    ],
  },
  {
    name: 'Café sales',
    createTable: createSalesTable,
    charts: [
      { type: 'histogram', name: 'Size of a sale', config: { yColumnIds: ['Total'] } },
      {
        type: 'scatter',
        name: 'Takings against items sold',
        config: { xColumnId: 'Quantity', yColumnIds: ['Total'] },
      },
      { type: 'calendar', name: 'Daily takings' },
      { type: 'summary', name: 'Takings by branch', config: { groupColumnId: 'Branch' } },
      {
        type: 'multiple',
        name: 'Monthly takings by branch',
        config: {
          xColumnId: 'Date',
          yColumnIds: ['Total'],
          groupColumnId: 'Branch',
          style: 'stacked',
          period: 'month',
        },
      },
      {
        type: 'ranking',
        name: 'Best sellers',
        config: { labelColumnId: 'Product', yColumnIds: ['Quantity'], aggregate: 'sum' },
      },
      { type: 'pie', name: 'Takings by product', config: { groupColumnId: 'Product' } },
    ],
  },
];
