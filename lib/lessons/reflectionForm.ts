import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { createOptionalTextSchema } from '@/lib/validation/fields';

export const reflectionSchema = v.object({
  reflection: createOptionalTextSchema(LIMITS.longTextLength),
});
