import { dependencies } from '../package.json';
import licences from './licences.json';

test('every dependency is credited with its licence', () => {
  const creditedNames = licences.filter(({ licence }) => licence).map(({ name }) => name);

  expect(creditedNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
