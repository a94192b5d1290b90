import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import manifest from '../services/functions/package.json';

// Deployment uploads one directory, so the workspace package is inlined and the rest is installed.
const { '@tendril/domain': _inlinedPackage, ...dependencies } = manifest.dependencies;

/** Writes the bundle's package.json, and returns the esbuild options that write its code. */
export async function prepareFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const bundleManifest = {
    private: true,
    main: 'index.js',
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(bundleManifest, null, 2),
  );
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, bundleManifest.main),
    bundle: true,
    platform: 'node',
    // CommonJS lets an entry export the object that `createFunctions` returns.
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies),
  };
}
