import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NAMESPACES } from '../namespaces';

const SERVER_MODULE_DIRECTORY = 'server/src/modules';

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

function listServerErrorCodes() {
  return readdirSync(SERVER_MODULE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(join(SERVER_MODULE_DIRECTORY, path), 'utf8'))
    .flatMap((source) => [...source.matchAll(/new ApiError\(\s*\d+,\s*'(\w+)'/g)])
    .map(([, code]) => code);
}

it.each(Object.entries(NAMESPACES))(
  '%s has the same keys in English and Spanish',
  (_name, { en, es }) => {
    expect(listKeys(es).sort()).toEqual(listKeys(en).sort());
  },
);

it('has a text for every error code of the server modules', () => {
  const errorKeys = Object.values(NAMESPACES).flatMap(({ en }) => Object.keys(en.errors ?? {}));
  const hasText = (code) => errorKeys.includes(code) || errorKeys.includes(`${code}_other`);

  expect(listServerErrorCodes().filter((code) => !hasText(code))).toEqual([]);
});
