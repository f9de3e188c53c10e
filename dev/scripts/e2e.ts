// Usage: e2e.ts [PLAYWRIGHT_ARGUMENT...]
// Runs the browser tests. Without arguments, runs the whole suite in shards.
import { range } from 'es-toolkit/math';

import { runScript, startProcess, waitForExit } from '../services/lifecycle';
import { resetFirestore } from '../services/resetFirestore';
import { ensureServices } from '../services/startServices';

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
  process.env.JAVA_TOOL_OPTIONS ??= JAVA_TOOL_OPTIONS;
  // A reused emulator can hold the data of `npm run dev`, so it is never reset.
  const isReused = (await ensureServices()) === 'reused';
  return isReused || playwrightArguments.length > 0
    ? runPlaywright(playwrightArguments)
    : runShards();
}

runScript(() => runTests(process.argv.slice(2)));
