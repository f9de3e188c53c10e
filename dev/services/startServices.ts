import type { ChildProcess } from 'node:child_process';

import { DEV_PORTS, EMULATOR_ENVIRONMENT, LOOPBACK_HOST } from '../settings';
import { bundleBackend } from './backendBundle';
import { forwardEmulatorOutput, startEmulators, type EmulatorOptions } from './emulators';
import { startMailServer } from './mailServer';
import { assertPortAvailable, assertPrerequisites } from './preflight';

const SERVICES = ['auth', 'firestore', 'functions', 'hub', 'smtp', 'inbox'] as const;

/**
 * Starts the mail server, the backend's build and the emulators, and points this process
 * and its children at them. Resolves to the Firebase CLI process.
 */
export async function startServices({
  isWatching = true,
  ...options
}: EmulatorOptions & { isWatching?: boolean }): Promise<ChildProcess> {
  assertPrerequisites();
  for (const service of SERVICES) await assertPortAvailable(service, options.host);

  console.log('Starting the Firebase emulators…');
  await Promise.all([startMailServer(), bundleBackend({ isWatching })]);
  const emulators = await startEmulators(options);
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  process.env.FIREBASE_EMULATOR_HUB = `${LOOPBACK_HOST}:${DEV_PORTS.hub}`;
  return emulators;
}

/** Starts the services on the loopback interface, unless `REUSE_SERVICES` is set. */
export async function ensureServices(): Promise<void> {
  if (process.env.REUSE_SERVICES) return;
  forwardEmulatorOutput(await startServices({ host: LOOPBACK_HOST, isWatching: false }));
}
