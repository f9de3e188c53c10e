import * as z from 'zod/mini';

import { normalizeText } from '@/lib/text/search';
import { translate } from '@/locales/translate';

type SchoolDeletionValues = { schoolName: string };

/** Like the server, it ignores case, spaces and accents when it compares with `expectedName`. */
export function createSchoolDeletionSchema(
  expectedName: string,
): z.ZodMiniType<SchoolDeletionValues, SchoolDeletionValues> {
  const isExpectedName = (name: string): boolean =>
    normalizeText(name) === normalizeText(expectedName);
  return z.object({
    schoolName: z
      .string()
      .check(z.refine(isExpectedName, translate('refusals.schoolNameMismatch'))),
  });
}
