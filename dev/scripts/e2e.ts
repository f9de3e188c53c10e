// Usage: e2e.ts [PLAYWRIGHT_ARGUMENT...]
// Runs the browser tests. Without arguments, runs the whole suite in shards.
import { range } from 'es-toolkit/math';

import { forwardEmulatorOutput } from '../services/emulators';
import { runScript, startProcess, waitForExit } from '../services/lifecycle';
import { resetFirestore } from '../services/resetFirestore';
import { startServices } from '../services/startServices';
import { LOOPBACK_HOST } from '../settings';

/** The Firestore emulator's queries scan deleted documents too, so it is reset between shards. */
const SHARD_COUNT = 3;

/** The JVM's optimizing compiler costs the emulator more CPU time than it saves in these tests. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1';

function runPlaywright(args: string[]): Promise<number> {
  return waitForExit(startProcess('playwright', ['test', ...args], { stdio: 'inherit' }));
}

async function runShards(): Promise<number> {
  const exitCodes: number[] = [];
  for (const shard of range(1, SHARD_COUNT + 1)) {
    const args = [`--shard=${shard}/${SHARD_COUNT}`, `--output=test-results/shard-${shard}`];
    exitCodes.push(await runPlaywright(args));
    if (shard < SHARD_COUNT) await resetFirestore();
  }
  return Math.max(...exitCodes);
}

async function runTests(playwrightArguments: string[]): Promise<number> {
  // A reused emulator can hold the data of `npm run dev`, so it is never reset.
  if (process.env.REUSE_SERVICES) return runPlaywright(playwrightArguments);
  process.env.JAVA_TOOL_OPTIONS ??= JAVA_TOOL_OPTIONS;
  forwardEmulatorOutput(await startServices({ host: LOOPBACK_HOST }));
  return playwrightArguments.length > 0 ? runPlaywright(playwrightArguments) : runShards();
}

runScript(() => runTests(process.argv.slice(2)));
