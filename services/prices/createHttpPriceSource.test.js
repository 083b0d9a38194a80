import http from 'node:http';
import { inspect } from 'node:util';

import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { openTestServices } from '../../tests/support/testServices';
import { getUserMessage } from '../../utils/messages';
import { createHttpPriceSource } from './createHttpPriceSource';
import { PRICE_ADDRESS_KEY } from './priceAddress';

const API_KEY = 'secret-key-123';
const REQUEST = ['ACME', '2024-01-01', '2024-01-31'];

let server;
let origin;
let handleRequest;

beforeEach(async () => {
  server = http.createServer((request, response) => handleRequest(request, response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  origin = `https://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
});

// The loopback server has no certificate, so the request itself is made without TLS.
const fetchWithoutTls = (url, options) => fetch(url.replace('https:', 'http:'), options);

async function createSource({
  address = `${origin}/{asset}.csv?from={from}&to={to}&key=${API_KEY}`,
  ...options
} = {}) {
  const secretStorage = createMemoryStorage();
  await secretStorage.setItem(PRICE_ADDRESS_KEY, address);
  return createHttpPriceSource({ secretStorage, fetch: fetchWithoutTls, ...options });
}

async function fetchReply(body, { status = 200, request = REQUEST, ...options } = {}) {
  handleRequest = (_, response) => response.writeHead(status).end(body);
  return (await createSource(options)).fetch(...request);
}

test('the placeholders are filled with percent-encoded values', async () => {
  let requestedUrl;
  handleRequest = (request, response) => {
    requestedUrl = request.url;
    response.end('date,price\n2024-01-02,1');
  };

  await (await createSource()).fetch('^A/B&key=x#$&', '2024-01-01', '2024-01-31');

  expect(requestedUrl).toBe(`/%5EA%2FB%26key%3Dx%23%24%26.csv?from=2024-01-01&to=2024-01-31&key=${API_KEY}`);
});

test('a reply with open, high and low keeps them', async () => {
  const points = await fetchReply(
    'Date, Close/Last, Volume, Open, High, Low\n01/26/2024, $273.36, 5, $257.26, $278.41, $256.37',
  );

  expect(points).toEqual([{ date: '2024-01-26', price: 273.36, open: 257.26, high: 278.41, low: 256.37 }]);
});

test('a reply with semicolons and decimal commas is read as an import would read it', async () => {
  expect(await fetchReply('Datum;Kurs\n15.01.2024;1.234,5')).toEqual([{ date: '2024-01-15', price: 1234.5 }]);
});

test('a missing price is null, not zero', async () => {
  const points = await fetchReply('DATE,RATE\n2024-01-02,1.1\n2024-01-03,.\n2024-01-04,1.2');

  expect(points.map(({ price }) => price)).toEqual([1.1, null, 1.2]);
});

test.each([
  ['day-first', '02/01/2024,1\n03/01/2024,2'],
  ['month-first', '01/02/2024,1\n01/03/2024,2'],
])('the requested days settle the order of %s dates', async (_, rows) => {
  const points = await fetchReply(`Date,Close\n${rows}`);

  expect(points.map(({ date }) => date)).toEqual(['2024-01-02', '2024-01-03']);
});

test('dates that fit the requested days in both orders are refused', async () => {
  const reply = fetchReply('Date,Close\n01/02/2024,1\n01/03/2024,2', {
    request: ['ACME', '2024-01-01', '2024-12-31'],
  });

  await expect(reply).rejects.toMatchObject({ parameters: { problem: 'ambiguousDates' } });
});

test.each([
  ['empty', ''],
  ['html', '<!DOCTYPE html><html><body>Please sign in</body></html>'],
  [
    'notCsv',
    '<html><table><tr><th>Date</th><th>Close</th></tr><tr><td>2024-01-02</td><td>1</td></tr></table>',
  ],
  ['json', '{"error": "unknown symbol"}'],
  ['malformed', 'Date,Close\n2024-01-02,"1\n2024-01-03,2'],
  ['noColumns', 'Exceeded the daily limit'],
  ['severalAssets', 'Symbol,Date,Close\nA,2024-01-02,1\nB,2024-01-02,2'],
])('a reply that is %s is an error', async (problem, body) => {
  await expect(fetchReply(body)).rejects.toMatchObject({
    code: 'PRICE_REPLY_INVALID',
    parameters: { problem },
  });
});

test('a refusal carries its status', async () => {
  await expect(fetchReply('Forbidden', { status: 403 })).rejects.toMatchObject({
    code: 'PRICE_SOURCE_REFUSED',
    parameters: { status: 403 },
  });
});

test('a connection that drops within the body is unreachable, not a shorter history', async () => {
  handleRequest = (_, response) => response.write('date,price\n2024-01-02,1\n', () => response.destroy());

  await expect((await createSource()).fetch(...REQUEST)).rejects.toMatchObject({
    code: 'PRICE_SOURCE_UNREACHABLE',
  });
});

test.each([
  ['no headers', () => {}],
  ['a body that never ends', (_, response) => response.write('date,price\n')],
])('a server that sends %s times out', async (_, handler) => {
  handleRequest = handler;
  const source = await createSource({ timeoutMs: 100 });

  await expect(source.fetch(...REQUEST)).rejects.toMatchObject({ code: 'PRICE_SOURCE_TIMEOUT' });
});

test.each([
  ['declares', (_, response) => response.writeHead(200, { 'content-length': 101 }).flushHeaders()],
  ['streams', (_, response) => response.write('x'.repeat(101))],
])('a reply that %s more than maxByteCount is refused before it ends', async (_, handler) => {
  handleRequest = handler;
  const source = await createSource({ maxByteCount: 100 });

  await expect(source.fetch(...REQUEST)).rejects.toMatchObject({ code: 'PRICE_REPLY_TOO_LARGE' });
});

test('aborting the signal cancels a pending request', async () => {
  const controller = new AbortController();
  handleRequest = () => controller.abort();
  const source = await createSource();

  await expect(source.fetch(...REQUEST, { signal: controller.signal })).rejects.toMatchObject({
    code: 'CANCELLED',
  });
});

test.each([
  [
    'a network error that quotes the address',
    { fetch: (url) => Promise.reject(new Error(`cannot load ${url}`)) },
  ],
  ['a reply that echoes the address', {}],
])('%s does not leak the key', async (_, options) => {
  handleRequest = (request, response) => response.end(`Bad request: "${request.url}`);

  const error = await (await createSource(options)).fetch(...REQUEST).catch((failure) => failure);

  expect(error.code).toMatch(/^PRICE_/);
  expect(inspect(error, { depth: null }) + getUserMessage(error)).not.toContain(API_KEY);
});

test('a tested address takes the place of the stored one', async () => {
  handleRequest = (request, response) =>
    response.end(`date,price\n2024-01-02,${request.url === '/new/ACME' ? 2 : 1}`);

  const points = await (await createSource()).fetch(...REQUEST, { address: `${origin}/new/{asset}` });

  expect(points).toEqual([{ date: '2024-01-02', price: 2 }]);
});

test('the source id follows the host and path, not the query', async () => {
  const getId = async (path) => (await createSource({ address: origin + path })).getSourceId();

  expect(await getId('/a/{asset}?key=1')).toBe(await getId('/a/{asset}?key=2'));
  expect(await getId('/a/{asset}')).not.toBe(await getId('/b/{asset}'));
});

test('without an address there is no source id', async () => {
  expect(await (await createSource({ address: null })).getSourceId()).toBeNull();
});

test('fetching and saving prices puts no part of the address in the database', async () => {
  handleRequest = (_, response) => response.end('date,price\n2024-01-02,1');
  const connection = openSqliteConnection();
  const secretStorage = createMemoryStorage();
  const priceSource = createHttpPriceSource({ secretStorage, fetch: fetchWithoutTls });
  const { services } = await openTestServices({
    openConnection: async () => connection,
    secretStorage,
    priceSource,
  });

  await services.prices.savePriceAddress(`${origin}/${API_KEY}/{asset}?key=${API_KEY}`);
  const { points } = await services.prices.fetchPrices({
    assetId: 'ACME',
    from: '2024-01-01',
    to: '2024-01-31',
  });
  await services.prices.savePointsAsDataset('ACME', points);

  const tables = await connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const content = JSON.stringify(
    await Promise.all(tables.map(({ name }) => connection.getAllAsync(`SELECT * FROM ${name}`, []))),
  );
  expect(content).toContain('ACME');
  expect(content).not.toMatch(/secret-key|127\.0\.0\.1/);
});
