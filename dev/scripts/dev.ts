// Usage: dev.ts [--reset] [--lan]
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { closeAdminApps } from '../seed/adminApp';
import { seedDevSchool } from '../seed/seedDevSchool';
import { forwardEmulatorOutput } from '../services/emulators';
import { INBOX_URL } from '../services/inbox';
import { runScript, waitForExit } from '../services/lifecycle';
import { listAppUrls, startMetro } from '../services/metro';
import { DATA_DIRECTORY } from '../services/paths';
import { assertPortAvailable } from '../services/preflight';
import { startServices } from '../services/startServices';
import { LOOPBACK_HOST } from '../settings';

const ALL_INTERFACES_HOST = '0.0.0.0';

async function runDevEnvironment(): Promise<number> {
  const { lan, reset } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, reset: { type: 'boolean' } },
  }).values;
  const host = lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  await assertPortAvailable('app', host);
  if (reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  const emulators = await startServices({ host, dataDirectory: DATA_DIRECTORY });
  forwardEmulatorOutput(emulators);
  const { accounts, subscriptionCode } = await seedDevSchool();
  await closeAdminApps();
  const metro = await startMetro({ lan });

  console.log(`\nStepbell is running at ${listAppUrls({ lan }).join(' and ')}\n`);
  console.table(accounts, ['displayName', 'role', 'email', 'password']);
  console.log(`Unused subscription code: ${subscriptionCode}`);
  console.log(`Sent e-mail: ${INBOX_URL}`);
  console.log('Press Ctrl-C to stop. Your data is kept; `npm run dev -- --reset` starts over.\n');

  return Promise.race([emulators, metro].map(waitForExit));
}

runScript(runDevEnvironment);
