import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/test/support/browser/config';

export default defineConfig(BASE_CONFIG);
