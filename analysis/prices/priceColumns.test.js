import { findPriceColumns } from './priceColumns';

function findNames(header) {
  const columns = header.split(',').map((name, index) => ({ name, type: index === 0 ? 'date' : 'number' }));
  const { price, open, high, low } = findPriceColumns(columns);
  return [price, open, high, low].map((column) => column?.name).filter(Boolean);
}

test.each([
  ['Date,Open,High,Low,Close,Adj Close,Volume', ['Close', 'Open', 'High', 'Low']],
  ['Date,Adj Close,Close,High,Low,Open,Volume', ['Close', 'Open', 'High', 'Low']],
  ['Date,Close/Last,Volume,Open,High,Low', ['Close/Last', 'Open', 'High', 'Low']],
  ['Date,Price,Open,High,Low,Vol.,Change %', ['Price', 'Open', 'High', 'Low']],
  [
    'Date,Open Price,High Price,Low Price,Last Price',
    ['Last Price', 'Open Price', 'High Price', 'Low Price'],
  ],
  ['Date,Open Interest,High,Low,Settle', ['Settle']],
  ['Date,Volume,Adj Close', ['Adj Close']],
  ['DATE,DEXUSEU', ['DEXUSEU']],
  ['Date,USD,JPY', ['USD']],
])('%s gives the price, open, high and low %j', (header, expectedNames) => {
  expect(findNames(header)).toEqual(expectedNames);
});
