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
import { selectFirestoreProject } from '@/dev/seed/adminApp';
import type { SeededSchool } from '@/dev/seed/types';
import { writeSchool } from '@/dev/seed/writeSchool';
import { WEB_EXPORT_DIRECTORY } from '@/dev/services/paths';
import { DEV_PROJECT_ID } from '@/dev/settings';

import { signInOnFirstLoad, type Credentials } from './authState';
import { DEFAULT_NOW } from './clock';
import { createSeedOptions, deleteSeededDocuments } from './database';
import { closeProxiedContext, createProxiedContext } from './network';
import { startServer } from './servers';
import { acquireWorkerProjectId } from './workerProject';

interface DeviceOptions extends BrowserContextOptions {
  /** The instant at which the browser's clock starts. */
  now?: number;
}

interface TestFixtures {
  /** The Firestore project of the test's pages and Admin SDK helpers. */
  projectId: string;
  adminProjectSelection: void;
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

  projectId: async ({}, provide) => provide(acquireWorkerProjectId()),

  adminProjectSelection: [
    async ({ projectId }, provide) => provide(selectFirestoreProject(projectId)),
    { auto: true },
  ],

  seedSchool: async ({}, provide) => {
    await provide(async (school) => {
      await writeSchool(school);
      return school;
    });
  },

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

  createPage: async ({ browser, appOrigin, projectId, configurePage }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (account, { now = DEFAULT_NOW, ...contextOptions } = {}) => {
      const context = await createProxiedContext(browser, appOrigin, contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.addInitScript((id) => (globalThis.testProjectId = id), projectId);
      const page = await context.newPage();
      if (account) await signInOnFirstLoad(page, account);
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

/** For tests that need callables or triggers. They share the Functions emulator's only project. */
export const testWithFunctions = test.extend({
  projectId: DEV_PROJECT_ID,

  // Leftover schools would slow the project's later tests.
  seedSchool: async ({ seedSchool }, provide) => {
    const schools: SeededSchool[] = [];
    await provide((school) => {
      schools.push(school);
      return seedSchool(school);
    });
    await Promise.all(schools.map(deleteSeededDocuments));
  },

  // The dependency on `seedSchool` closes the pages before their documents are deleted.
  createPage: async ({ createPage, seedSchool: _seedSchool }, provide) => provide(createPage),
});
