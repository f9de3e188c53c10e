// Usage: e2e.ts [PLAYWRIGHT_ARGUMENT...]
// Runs the browser tests. Without arguments, runs the whole suite in shards.
import { range } from 'es-toolkit/math';

import { runScript, startProcess, waitForExit } from '../services/lifecycle';

/** The Firestore emulator slows down with each page that it has served, so each shard restarts it. */
const SHARD_COUNT = 2;

/** Within one shard, the JVM's optimizing compiler costs the emulator more CPU time than it saves. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1';

function runPlaywright(args: string[]): Promise<number> {
  const npmArguments = ['run', 'services', '--', 'playwright', 'test', ...args];
  const env = { JAVA_TOOL_OPTIONS, ...process.env };
  return waitForExit(startProcess('npm', npmArguments, { env, stdio: 'inherit' }));
}

async function runShards(): Promise<number> {
  const exitCodes: number[] = [];
  for (const shard of range(1, SHARD_COUNT + 1)) {
    const args = [`--shard=${shard}/${SHARD_COUNT}`, `--output=test-results/shard-${shard}`];
    exitCodes.push(await runPlaywright(args));
  }
  return Math.max(...exitCodes);
}

const playwrightArguments = process.argv.slice(2);
runScript(() =>
  playwrightArguments.length > 0 ? runPlaywright(playwrightArguments) : runShards(),
);
