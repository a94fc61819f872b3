/** Builds the Hermes bundles and the server wheel into dist/, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getPythonPath } from './serverEnvironment.mts';

// The four text fonts and Ionicons. A font package's root import would add all of its fonts.
const EXPECTED_FONT_COUNT = 5;

function findFile(pattern: string): string {
  const [filePath] = globSync(pattern);
  assert(filePath, `No file matches pattern=${pattern}`);
  return filePath;
}

function checkBundle(platform: string): void {
  const bundlePath = findFile(`dist/_expo/static/js/${platform}/*.hbc`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    ownSources.some((source) => source.endsWith('src/App.tsx')),
    `${bundlePath} lacks the app`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test|e2e)\//.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
}

function checkFonts(platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  const assets: { ext: string }[] = fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `platform=${platform} has ${fontCount} fonts`);
}

function checkWheel(): void {
  const listing = execFileSync(
    getPythonPath(),
    ['-m', 'zipfile', '--list', findFile('dist/*.whl')],
    { encoding: 'utf8' },
  );
  const entries = listing.trim().split('\n').slice(1);
  assert.deepEqual(
    entries.filter((entry) => !entry.startsWith('pinpost')),
    [],
  );
  assert.match(listing, /pinpost\/migrations\/env\.py/);
  assert.match(listing, /pinpost\/data\/places\.csv/);
  console.log(`server wheel: ${entries.length} files`);
}

execFileSync('npx', ['expo', 'export', '--platform=ios', '--platform=android', '--source-maps'], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://pinpost.example.com', ...process.env },
});
execFileSync(
  'poetry',
  ['-C', 'server', 'build', '--format=wheel', `--output=${path.resolve('dist')}`],
  { stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  checkBundle(platform);
  checkFonts(platform);
}
checkWheel();
