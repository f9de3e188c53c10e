import type { Settings } from 'firebase-admin/firestore';

/**
 * By default, google-gax resends a read that a lock timeout aborted. The emulator answers that with
 * INVALID_ARGUMENT, which fails the transaction. This option passes ABORTED on, so the SDK retries.
 */
export const EMULATOR_FIRESTORE_SETTINGS: Settings = { gaxServerStreamingRetries: true };
