import type { PushSender } from '@/services/pushChannel';

import { type Callable, defineCallable } from './callables/defineCallable';
import { redeemCode } from './callables/redeemCode';
import type { SmtpSettings } from './mailer';

export interface BackendOptions {
  /** Without it, no push is sent. */
  pushSender?: PushSender;
  /** Without it, no e-mail is sent and the app hides its e-mail options. */
  smtp?: SmtpSettings;
}

/** Returns the Cloud Functions by deployed name. They use the default firebase-admin app. */
export function createBackend({ smtp }: BackendOptions): Record<string, Callable> {
  return {
    redeemCode: defineCallable('redeemCode', redeemCode),
    getServerFeatures: defineCallable('getServerFeatures', async () => ({
      hasEmail: Boolean(smtp),
    })),
  };
}
