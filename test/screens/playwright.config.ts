import { defineConfig } from '@playwright/test';

import {
  BASE_CONFIG,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from '@/test/support/browser/config';

const widths = (process.env.WIDTHS ?? '390,1280').split(',').map(Number);

export default defineConfig(BASE_CONFIG, {
  testMatch: 'screenshots.ts',
  projects: [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT, DESKTOP_VIEWPORT]
    .filter(({ width }) => widths.includes(width))
    .map((viewport) => ({ name: String(viewport.width), use: { viewport } })),
});
