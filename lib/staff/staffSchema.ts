import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { normalizeText } from '@/lib/text/search';
import { createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

interface StaffValues {
  name: string;
}

export function createStaffSchema(
  otherNames: readonly string[],
): z.ZodMiniType<StaffValues, StaffValues> {
  const takenNames = otherNames.map(normalizeText);
  return z.object({
    name: createRequiredTextSchema(LIMITS.shortTextLength, translate('staff.name.required')).check(
      z.refine(
        (name) => !takenNames.includes(normalizeText(name)),
        translate('staff.name.duplicate'),
      ),
    ),
  });
}
