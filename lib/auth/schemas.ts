import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { createEmailSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

const PASSWORD_MIN_LENGTH = 8;

export const PASSWORD_LENGTH_MESSAGE = translate('auth.passwordLength', {
  count: PASSWORD_MIN_LENGTH,
});

export const signInSchema = z.object({
  email: createEmailSchema(),
  password: z.string().check(z.minLength(1, translate('auth.passwordRequired'))),
});

export const createAccountSchema = z.object({
  displayName: createRequiredTextSchema(),
  email: createEmailSchema(),
  password: z.string().check(z.minLength(PASSWORD_MIN_LENGTH, PASSWORD_LENGTH_MESSAGE)),
});

export const resetPasswordSchema = z.object({ email: createEmailSchema() });

export const joinSchoolSchema = z.object({
  displayName: createRequiredTextSchema(),
  code: createRequiredTextSchema(LIMITS.shortTextLength, translate('auth.join.codeRequired')),
});

export const displayNameSchema = z.object({ displayName: createRequiredTextSchema() });
