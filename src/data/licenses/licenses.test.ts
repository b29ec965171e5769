import { dependencies } from '../../../package.json';
import { LIBRARY_LICENSES } from './licenses.generated';

it('lists every dependency, or scripts/generateLicenses.ts must run again', () => {
  const listedNames = LIBRARY_LICENSES.map(({ name }) => name);

  const missingNames = Object.keys(dependencies).filter(
    (name) => !listedNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});
