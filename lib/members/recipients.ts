import { uniq } from 'es-toolkit/array/uniq';
import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { createEmailSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

/** Matches `Name <address>` and `"Last, First" <address>`, as mail apps copy them. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"\s*|[^@,;<>\n]*)<([^<>]*)>/g;

const emailSchema = createEmailSchema();

/** Splits typed or pasted `text` into unique lowercase entries, which may still be invalid. */
export function parseRecipients(text: string): string[] {
  const entries = text
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .split(/[\s,;]+/);
  return uniq(entries.filter((entry) => entry !== ''));
}

function findRecipientsError(addresses: string[]): string | null {
  if (addresses.length === 0) return translate('validation.emailRequired');
  const invalidAddress = addresses.find((address) => !v.is(emailSchema, address));
  if (invalidAddress) return translate('invites.email.invalid', { address: invalidAddress });
  const limit = LIMITS.inviteRecipientCount;
  return addresses.length > limit ? translate('invites.email.tooMany', { limit }) : null;
}

export const recipientsFormSchema = v.object({
  recipients: v.pipe(
    v.string(),
    v.transform(parseRecipients),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed && findRecipientsError(dataset.value);
      if (message) addIssue({ message });
    }),
  ),
});
