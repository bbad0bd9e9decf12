// Exports the production entry for iOS and Android into argv[2] and checks what the bundles hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|e2e|server)\//;

const outputDirectory = process.argv[2] ?? 'dist';
// The Hermes compiler in the npm package runs only on x86-64 Linux.
const bytecodeOptions =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions],
  {
    stdio: 'inherit',
    env: { API_URL: 'https://api.example.com', ...process.env },
  },
);

const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { size } = statSync(join(outputDirectory, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert.ok(
    sources.some((path) => /^\/?App\.js$/.test(path)),
    `${platform} source map has no App.js`,
  );
  assert.deepEqual(
    sources.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path)),
    [],
  );
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    1,
    `${platform} must bundle one font`,
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
