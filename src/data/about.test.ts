import { readFileSync } from 'node:fs';
import { APP_VERSION, PACKAGES_BY_LICENCE } from './about';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

it('has the version of package.json', () => {
  expect(APP_VERSION).toBe(readManifest('.').version);
});

it('lists each dependency under its licence', () => {
  const expectedEntries = Object.keys(readManifest('.').dependencies).map(
    name => [name, readManifest(`node_modules/${name}`).license],
  );
  const listedEntries = Object.entries(PACKAGES_BY_LICENCE).flatMap(
    ([licence, names]) => names.map(name => [name, licence]),
  );

  expect(Object.fromEntries(listedEntries)).toEqual(
    Object.fromEntries(expectedEntries),
  );
});
