import { context } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { dependencies } from '@/backend/package.json';

import { addShutdownHandler } from './lifecycle';
import { DEV_DIRECTORY, EMULATOR_DIRECTORY } from './paths';

export const BACKEND_SOURCE = 'backend';

/** Bundles the dev backend for the Functions emulator. With `isWatching`, rebuilds on each change. */
export async function bundleBackend({ isWatching }: { isWatching: boolean }): Promise<void> {
  const outputDirectory = path.join(EMULATOR_DIRECTORY, BACKEND_SOURCE);
  const buildContext = await context({
    entryPoints: [path.join(DEV_DIRECTORY, 'backend/index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
    logLevel: 'error',
  });
  addShutdownHandler(() => buildContext.dispose());
  await buildContext.rebuild();

  const [nodeMajorVersion] = process.versions.node.split('.');
  const manifest = { main: 'index.js', engines: { node: nodeMajorVersion }, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));
  if (isWatching) await buildContext.watch();
}
