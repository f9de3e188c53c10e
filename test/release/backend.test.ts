import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INSTALL_TIMEOUT_MS = 300_000;

let deployDirectory;

beforeAll(() => {
  deployDirectory = mkdtempSync(path.join(tmpdir(), 'stepbell-backend-'));
  for (const entry of ['package.json', 'dist']) {
    cpSync(path.join('backend', entry), path.join(deployDirectory, entry), { recursive: true });
  }
  execFileSync('npm', ['install', '--prefer-offline', '--ignore-scripts', '--no-audit'], {
    cwd: deployDirectory,
    stdio: 'pipe',
  });
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(deployDirectory, { recursive: true }));

test('the built backend loads outside the checkout with only its declared dependencies', () => {
  const output = execFileSync('node', ['--print', 'JSON.stringify(Object.keys(require("./")))'], {
    cwd: deployDirectory,
    env: { PATH: process.env.PATH, METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toContain('redeemCode');
});
