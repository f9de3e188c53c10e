import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sirv from 'sirv';

import {
  buildEmptySchool,
  buildSampleSchool,
  type EmptySchool,
  type SampleSchool,
} from '@/dev/seed';
import type { SeededSchool } from '@/dev/seed/types';
import { writeSchool } from '@/dev/seed/writeSchool';
import { WEB_EXPORT_DIRECTORY } from '@/dev/services/paths';

import { createAuthStorageEntry, type Credentials } from './authState';
import { DEFAULT_NOW } from './clock';
import { createSeedOptions, deleteSeededDocuments } from './database';
import { closeProxiedContext, createProxiedContext } from './network';
import { startServer } from './servers';

interface DeviceOptions extends BrowserContextOptions {
  /** The instant at which the browser's clock starts. */
  now?: number;
}

interface TestFixtures {
  /** Writes a school, and deletes it after the test. */
  seedSchool: <School extends SeededSchool>(school: School) => Promise<School>;
  sampleSchool: SampleSchool;
  /** Members only: no semester, classes or students. */
  emptySchool: EmptySchool;
  /** Runs before a page's first load. The benchmark overrides it. */
  configurePage: (page: Page, now: number) => Promise<void>;
  /** Creates a blank page on a device of its own. A null `account` is signed out. */
  createPage: (account: Credentials | null, options?: DeviceOptions) => Promise<Page>;
  /** Creates a page as `createPage` does, and loads `path` in it. */
  openApp: (account: Credentials | null, path?: string, options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { appOrigin: string }>({
  appOrigin: [
    async ({}, provide) => {
      const server = await startServer(sirv(WEB_EXPORT_DIRECTORY, { single: true, etag: true }));
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  // The emulator runs every listener over its whole collection on each commit, so leftover schools
  // slow later tests. `auto` makes this the last fixture to be torn down, after the pages close.
  seedSchool: [
    async ({}, provide) => {
      const schools: SeededSchool[] = [];
      await provide(async (school) => {
        schools.push(school);
        await writeSchool(school);
        return school;
      });
      await Promise.all(schools.map(deleteSeededDocuments));
    },
    { auto: true },
  ],

  sampleSchool: async ({ seedSchool }, provide) => {
    await provide(await seedSchool(buildSampleSchool(createSeedOptions())));
  },

  emptySchool: async ({ seedSchool }, provide) => {
    await provide(
      await seedSchool(buildEmptySchool({ ...createSeedOptions(), withSemester: false })),
    );
  },

  configurePage: async ({}, provide) => {
    await provide((page, now) => page.clock.install({ time: now }));
  },

  createPage: async ({ browser, appOrigin, configurePage }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (account, { now = DEFAULT_NOW, ...contextOptions } = {}) => {
      const localStorage = account ? [await createAuthStorageEntry(account)] : [];
      const context = await createProxiedContext(browser, appOrigin, {
        storageState: { cookies: [], origins: [{ origin: appOrigin, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await configurePage(page, now);
      return page;
    });

    await Promise.all(contexts.map(closeProxiedContext));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openApp: async ({ createPage }, provide) => {
    await provide(async (account, path = '/', options) => {
      const page = await createPage(account, options);
      await page.goto(path);
      return page;
    });
  },
});
