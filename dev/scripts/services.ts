// Usage: services.ts [COMMAND [ARGUMENT...]]
// Runs the local services until COMMAND exits or, without a command, until Ctrl-C.
import { forwardEmulatorOutput } from '../services/emulators';
import { runScript, startProcess, waitForExit } from '../services/lifecycle';
import { ensureServices, startServices } from '../services/startServices';
import { LOOPBACK_HOST } from '../settings';

async function runUntilInterrupted(): Promise<number> {
  const emulators = await startServices({ host: LOOPBACK_HOST });
  forwardEmulatorOutput(emulators);
  console.log('The emulators and the mail server are ready. Press Ctrl-C to stop them.');
  return waitForExit(emulators);
}

async function runCommand(command: string, args: string[]): Promise<number> {
  await ensureServices();
  const env = { ...process.env, REUSE_SERVICES: '1' };
  return waitForExit(startProcess(command, args, { env, stdio: 'inherit' }));
}

const [command, ...args] = process.argv.slice(2);
runScript(() => (command ? runCommand(command, args) : runUntilInterrupted()));
