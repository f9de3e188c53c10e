import { retry } from 'es-toolkit/function';
import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { DEV_PORTS, LOOPBACK_HOST } from '../settings';
import { startProcess } from './lifecycle';
import { DEV_DIRECTORY } from './paths';

const STATUS_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.app}/status`;
const STATUS_POLLING = { retries: 240, delay: 250 };

interface MetroOptions {
  /** Listen on every interface instead of loopback only. */
  lan: boolean;
}

/** Resolves to the Expo CLI process once Metro accepts requests. */
export async function startMetro({ lan }: MetroOptions): Promise<ChildProcess> {
  const metro = startProcess(
    'expo',
    ['start', lan ? '--lan' : '--localhost', '--port', String(DEV_PORTS.app)],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      // Without a terminal, Expo neither captures Ctrl-C nor clears the screen.
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  metro.stdout?.pipe(process.stdout);
  await retry(() => fetch(STATUS_URL), STATUS_POLLING).catch(() => {
    throw new Error(`Metro did not start on port ${DEV_PORTS.app}.`);
  });
  return metro;
}

export function listAppUrls({ lan }: MetroOptions): string[] {
  const lanAddresses = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['localhost', ...(lan ? lanAddresses : [])].map(
    (host) => `http://${host}:${DEV_PORTS.app}`,
  );
}
