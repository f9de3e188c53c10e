export { expect } from '@playwright/test';

export { readInbox } from '@/dev/services/inbox';

export * from './attachments';
export * from './authSteps';
export * from './clock';
export * from './database';
export { test, testWithFunctions } from './fixtures';
export {
  closeProxiedContext,
  disconnectNetwork,
  disconnectServer,
  reconnectServer,
  recordBackendExchanges,
} from './network';
export { capturePrinting, renderPdf } from './printing';
export { readLocalStorage, truncateStoredEntries, waitForStoredCopy } from './storedCopy';
export { buildStudentSchool } from './studentSchool';
export { startTapCounter } from './taps';
export { waitForServiceWorker } from './serviceWorker';
