import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { normalizeText } from '@/lib/text/search';
import { createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

interface StaffValues {
  name: string;
}

export function createStaffSchema(otherNames: readonly string[]): v.GenericSchema<StaffValues> {
  const takenNames = otherNames.map(normalizeText);
  return v.object({
    name: v.pipe(
      createRequiredTextSchema(LIMITS.shortTextLength, translate('staff.name.required')),
      v.check(
        (name) => !takenNames.includes(normalizeText(name)),
        translate('staff.name.duplicate'),
      ),
    ),
  });
}
