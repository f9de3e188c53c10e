import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each context otherwise loads the address bar's two popups, for about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each context otherwise starts a second renderer process that it never uses.
  'SpareRendererForSitePerProcess',
  // The switch replaces Playwright's own, so these repeat the entries that the tests rely on.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(commands: string[]): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = commands
    .flatMap((command) => directories.map((directory) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Uses `CHROMIUM_PATH`, else the first of `preferredCommands` on PATH, else the full browser. */
export function getLaunchOptions(preferredCommands: string[] = []): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findChromium([...preferredCommands, ...CHROMIUM_COMMANDS]),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
