import * as v from 'valibot';

import { normalizeText } from '@/lib/text/search';
import { translate } from '@/locales/translate';

type SchoolDeletionValues = { schoolName: string };

/** Like the server, it ignores case, spaces and accents when it compares with `expectedName`. */
export function createSchoolDeletionSchema(
  expectedName: string,
): v.GenericSchema<SchoolDeletionValues> {
  const isExpectedName = (name: string): boolean =>
    normalizeText(name) === normalizeText(expectedName);
  return v.object({
    schoolName: v.pipe(
      v.string(),
      v.check(isExpectedName, translate('refusals.schoolNameMismatch')),
    ),
  });
}
