import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../settings';
import { BACKEND_SOURCE } from './backendBundle';
import { startProcess } from './lifecycle';
import { EMULATOR_DIRECTORY, ROOT_DIRECTORY } from './paths';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const PROGRESS_LOG_PATTERN =
  /Beginning execution of|Finished "|request verification passed|: Stopping /;

export interface EmulatorOptions {
  host: string;
  /** Imported on start if it exists, and exported on exit. */
  dataDirectory?: string;
}

/** The config is generated because the CLI has no flag for the bind address. */
async function writeEmulatorConfig(host: string): Promise<void> {
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: BACKEND_SOURCE },
    emulators: {
      auth: { host, port: DEV_PORTS.auth },
      firestore: { host, port: DEV_PORTS.firestore },
      functions: { host, port: DEV_PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: DEV_PORTS.hub },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(EMULATOR_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
}

function getDataArguments(dataDirectory?: string): string[] {
  if (!dataDirectory) return [];
  const importArguments = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importArguments, '--export-on-exit', dataDirectory];
}

function waitUntilReady(emulators: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    function rejectWithOutput(): void {
      reject(new Error(`The Firebase emulators failed to start:\n${output}`));
    }
    function handleOutput(chunk: Buffer): void {
      output += chunk.toString();
      if (output.includes(LOAD_FAILURE_MESSAGE)) rejectWithOutput();
      if (output.includes(READY_MESSAGE)) {
        emulators.stdout?.off('data', handleOutput).resume();
        resolve();
      }
    }
    emulators.stdout?.on('data', handleOutput);
    emulators.once('error', reject).once('close', rejectWithOutput);
  });
}

/** Resolves to the Firebase CLI process once the emulators accept requests. */
export async function startEmulators({
  host,
  dataDirectory,
}: EmulatorOptions): Promise<ChildProcess> {
  await writeEmulatorConfig(host);
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      ...getDataArguments(dataDirectory),
    ],
    {
      cwd: EMULATOR_DIRECTORY,
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
      stdio: ['ignore', 'pipe', 'inherit'],
      // In the terminal's process group, Ctrl-C would deliver a second SIGINT and abort the export.
      detached: true,
    },
  );
  await waitUntilReady(emulators);
  return emulators;
}

/** Prints the functions' logs and Auth's password-reset links, without the progress lines. */
export function forwardEmulatorOutput({ stdout }: ChildProcess): void {
  if (!stdout) return;
  createInterface(stdout).on('line', (line) => {
    if (!PROGRESS_LOG_PATTERN.test(line)) console.log(line);
  });
}
