import * as z from 'zod/mini';

import { getCodeKind, normalizeCode } from '@/lib/codes';
import { translate } from '@/locales/translate';

/** The format is checked on the device, so a malformed code does not count as a wrong attempt. */
export const renewalFormSchema = z.object({
  code: z.string().check(
    z.overwrite(normalizeCode),
    z.refine(
      (code) => getCodeKind(code) === 'subscription',
      translate('subscription.renew.codeFormat'),
    ),
  ),
});
