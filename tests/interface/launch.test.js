import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { press } from '../support/app';
import { createTestAdapters } from '../support/createTestAdapters';

test('a database that fails to open can be retried', async () => {
  const openConnection = jest
    .fn(async () => openSqliteConnection())
    .mockRejectedValueOnce(new Error('database or disk is full'));
  render(<App adapters={createTestAdapters({ openConnection })} />);

  await screen.findByText(/This device is out of storage/);
  await press('Try again');

  expect(await screen.findByText('No data yet')).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const adapters = createTestAdapters();
  await (await adapters.openConnection()).execAsync('PRAGMA user_version = 999');

  render(<App adapters={adapters} />);

  expect(await screen.findByText(/saved by a newer version of Plotsheet/)).toBeOnTheScreen();
});
