import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_OR_TEST_PATH = /^[./]*(dev|test)\//;

/** Returns the paths of the bundled modules, which source maps give relative to the checkout. */
function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith('.js.map'))
    .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

describe.each([
  { target: 'web', outputDirectory: 'dist/_expo/static/js/web', entry: '/index.ts' },
  { target: 'iOS', outputDirectory: 'dist/_expo/static/js/ios', entry: '/index.ts' },
  { target: 'Android', outputDirectory: 'dist/_expo/static/js/android', entry: '/index.ts' },
  { target: 'backend', outputDirectory: 'backend/dist', entry: '../src/index.ts' },
])('the $target build', ({ outputDirectory, entry }) => {
  test('contains the production entry point', () => {
    expect(listBundledSources(outputDirectory)).toContain(entry);
  });

  test('contains no module from dev/ or test/', () => {
    const sources = listBundledSources(outputDirectory);

    expect(sources.filter((source) => DEV_OR_TEST_PATH.test(source))).toEqual([]);
  });
});
