import { difference, uniq } from 'es-toolkit/array';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SUBJECT_TONES } from '@/constants/theme';
import { dependencies } from '@/package.json';

const PREBUILD_TIMEOUT_MS = 300_000;
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'constants',
  'package.json',
  'plugins',
  'targets',
];
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return uniq([...text.matchAll(pattern)].map(([, capture]) => capture)).sort();
}

/** Reads the permission table, so the documentation cannot diverge from the build. */
function listDocumentedPermissions(platform: string): string[] {
  const rowPattern = new RegExp(`^\\| ${platform} +\\| \`(\\w+)\``, 'gm');
  return listCaptures(readFileSync('docs/deployment.md', 'utf8'), rowPattern);
}

/** Merges the app's manifest with those of its native modules, as Gradle does. */
function listAndroidPermissions(): string[] {
  const moduleManifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = [APP_MANIFEST_PATH, ...moduleManifestPaths].map(readProjectFile).join('\n');
  const declaredNames = listCaptures(manifests, /<uses-permission\s+android:name="([^"]+)"/g);
  const removedNames = listCaptures(manifests, /android:name="([^"]+)" tools:node="remove"/g);
  return difference(declaredNames, removedNames);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'stepbell-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  test('has exactly the documented permissions', () => {
    const expectedNames = listDocumentedPermissions('Android').map(
      (name) => `android.permission.${name}`,
    );
    expect(listAndroidPermissions()).toEqual(expectedNames);
  });

  test('declares both widgets', () => {
    const widgetNames = listCaptures(
      readProjectFile(APP_MANIFEST_PATH),
      /<receiver android:name="\.widget\.(\w+)"/g,
    );
    expect(widgetNames).toEqual(['Today', 'Weekly']);
  });

  test.each(['today', 'weekly'])('redraws the %s widget every 30 minutes', (name) => {
    expect(readProjectFile(`android/app/src/main/res/xml/widgetprovider_${name}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test('disables backup', () => {
    expect(readProjectFile(APP_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test.each([
    ['the offline copy', 'database'],
    ['attachments', 'file'],
  ])('excludes %s from device-to-device transfer', (_description, domain) => {
    const [, resourceName] = readProjectFile(APP_MANIFEST_PATH).match(
      /dataExtractionRules="@(.+?)"/,
    );
    expect(readProjectFile(`android/app/src/main/res/${resourceName}.xml`)).toContain(
      `<exclude domain="${domain}"`,
    );
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=256',
    );
  });
});

describe('the iOS project', () => {
  test('has exactly the documented usage descriptions', () => {
    const usageKeys = listCaptures(
      readProjectFile('ios/Stepbell/Info.plist'),
      /(\w+UsageDescription)/g,
    );
    expect(usageKeys).toEqual(listDocumentedPermissions('iOS'));
  });

  test('excludes the attachment directory from backups before React Native starts', () => {
    expect(readProjectFile('ios/Stepbell/AppDelegate.swift')).toMatch(
      /didFinishLaunching.+"attachments".+isExcludedFromBackup = true.+startReactNative/s,
    );
  });

  test('excludes AsyncStorage from backups', () => {
    expect(readProjectFile('ios/Stepbell/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s+<true\/>/,
    );
  });

  test('embeds the widget extension', () => {
    expect(readProjectFile('ios/Stepbell.xcodeproj/project.pbxproj')).toContain(
      'StepbellWidgets.appex in Embed Foundation Extensions',
    );
  });

  test('bundles both widgets', () => {
    const bundleSource = readProjectFile('targets/widgets/StepbellWidgets.swift');
    expect(listCaptures(bundleSource, /^ +(\w+)Widget\(\)$/gm)).toEqual(['Today', 'Weekly']);
  });

  test.each(['Stepbell/Stepbell.entitlements', '.targets/StepbellWidgets/generated.entitlements'])(
    'has the App Group in %s',
    (entitlementsPath) => {
      expect(readProjectFile(`ios/${entitlementsPath}`)).toContain(
        '<string>group.app.stepbell</string>',
      );
    },
  );

  test('has a dark variant of each color that the widgets use', () => {
    const themeColorNames = listCaptures(
      readProjectFile('targets/widgets/Theme.swift'),
      /Color\("(theme-\w+)"\)/g,
    );
    const toneColorNames = ['neutral', ...SUBJECT_TONES].flatMap((tone) => [
      `fill-${tone}`,
      `accent-${tone}`,
    ]);
    for (const name of [...themeColorNames, ...toneColorNames]) {
      expect(
        readProjectFile(`targets/widgets/Assets.xcassets/${name}.colorset/Contents.json`),
      ).toContain('"dark"');
    }
  });
});
