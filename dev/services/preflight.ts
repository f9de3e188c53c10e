import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { DEV_PORTS } from '../settings';

const PREREQUISITES = [
  { command: 'java -version', message: 'Java was not found. Install Java 17 or later.' },
  {
    command: 'command -v firebase',
    message: 'The Firebase CLI was not found. Install it: npm install --global firebase-tools@14',
  },
];

export function assertPrerequisites(): void {
  for (const { command, message } of PREREQUISITES) {
    if (spawnSync(command, { shell: true }).status !== 0) throw new Error(message);
  }
}

export async function assertPortAvailable(
  service: keyof typeof DEV_PORTS,
  host: string,
): Promise<void> {
  const port = DEV_PORTS[service];
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} (${service}) is in use. Stop the process that listens on it.`, {
      cause,
    });
  }
  await once(server.close(), 'close');
}
