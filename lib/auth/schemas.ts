import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { createEmailSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

const PASSWORD_MIN_LENGTH = 8;

export const PASSWORD_LENGTH_MESSAGE = translate('auth.passwordLength', {
  count: PASSWORD_MIN_LENGTH,
});

export const signInSchema = v.object({
  email: createEmailSchema(),
  password: v.pipe(v.string(), v.nonEmpty(translate('auth.passwordRequired'))),
});

export const createAccountSchema = v.object({
  displayName: createRequiredTextSchema(),
  email: createEmailSchema(),
  password: v.pipe(v.string(), v.minLength(PASSWORD_MIN_LENGTH, PASSWORD_LENGTH_MESSAGE)),
});

export const resetPasswordSchema = v.object({ email: createEmailSchema() });

export const joinSchoolSchema = v.object({
  displayName: createRequiredTextSchema(),
  code: createRequiredTextSchema(LIMITS.shortTextLength, translate('auth.join.codeRequired')),
});

export const displayNameSchema = v.object({ displayName: createRequiredTextSchema() });
