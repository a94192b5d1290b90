import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runScript } from './run-script';

const BUNDLE_DIRECTORIES = [
  'apps/mobile/dist/_expo/static/js/ios',
  'apps/mobile/dist/_expo/static/js/android',
  'dist/functions',
];
const FORBIDDEN_SOURCE_PATTERN = /^(dev|scripts|test)\/|\.test\.tsx?$/;

/** Returns the paths of the bundle's sources, relative to the repository. */
async function listSources(bundleDirectory: string): Promise<string[]> {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(
    mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  // Metro writes paths from the repository root, and esbuild from the bundle's directory.
  return maps
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) =>
      source.startsWith('/') ? source.slice(1) : path.posix.join(bundleDirectory, source),
    );
}

// Fails when a bundle of `npm run build` holds a module from dev/, scripts/ or a test.
runScript(async () => {
  for (const directory of BUNDLE_DIRECTORIES) {
    const sources = await listSources(directory);
    if (!sources.some((source) => source.startsWith('packages/domain/'))) {
      throw new Error(`No source map in ${directory} lists paths of this repository`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The bundle in ${directory} holds ${forbiddenSources.join(', ')}`);
    }
    console.log(`${directory}: ${sources.length} modules, all production code`);
  }
});
