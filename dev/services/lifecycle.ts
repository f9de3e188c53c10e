import { once as callOnce } from 'es-toolkit/function';
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const INTERRUPTED_EXIT_CODE = 130;

const shutdownHandlers: (() => Promise<void>)[] = [];

async function stopProcess(child: ChildProcess): Promise<void> {
  // SIGINT is the signal on which the Firebase CLI exports its data.
  if (child.kill('SIGINT')) await once(child, 'exit');
}

const shutDown = callOnce(async (exitCode: number, message?: string) => {
  if (message) console.error(message);
  await Promise.all(shutdownHandlers.map((handler) => handler()));
  process.exit(exitCode);
});

/** Registers `handler`, which `runScript` awaits before the script exits. */
export function addShutdownHandler(handler: () => Promise<void>): void {
  shutdownHandlers.push(handler);
}

/** Spawns a process that `runScript` stops before the script exits. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  addShutdownHandler(() => stopProcess(child));
  return child;
}

/** Resolves to the exit code of `child`. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? INTERRUPTED_EXIT_CODE;
}

/** Runs `main`, which resolves to an exit code. Stops child processes on completion, error or signal. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE, '\nStopping…'));
  }
  main().then(
    (exitCode) => shutDown(exitCode),
    (error: Error) => shutDown(1, error.message),
  );
}
