import * as v from 'valibot';

import { getCodeKind, normalizeCode } from '@/lib/codes';
import { translate } from '@/locales/translate';

/** The format is checked on the device, so a malformed code does not count as a wrong attempt. */
export const renewalFormSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(normalizeCode),
    v.check(
      (code) => getCodeKind(code) === 'subscription',
      translate('subscription.renew.codeFormat'),
    ),
  ),
});
