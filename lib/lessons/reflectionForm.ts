import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { createOptionalTextSchema } from '@/lib/validation/fields';

export const reflectionSchema = z.object({
  reflection: createOptionalTextSchema(LIMITS.longTextLength),
});
