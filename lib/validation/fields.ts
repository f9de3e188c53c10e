import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { translate } from '@/locales/translate';

type StringSchema = z.ZodMiniType<string, string>;

/** Accepts the null of an empty picker as input, and rejects it during validation. */
type SelectionSchema = z.ZodMiniType<string, string | null>;

const EMAIL_MAX_LENGTH = 254;

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(
  maxLength: number = LIMITS.shortTextLength,
): z.ZodMiniString<string> {
  const limit = maxLength.toLocaleString('en-US');
  // z.maxLength counts code points, but the security rules count UTF-16 code units.
  return z.string().check(
    z.trim(),
    z.refine((text) => text.length <= maxLength, translate('validation.tooLong', { limit })),
  );
}

export function createRequiredTextSchema(
  maxLength: number = LIMITS.shortTextLength,
  requiredMessage: string = translate('validation.required'),
): z.ZodMiniString<string> {
  return createOptionalTextSchema(maxLength).check(z.minLength(1, requiredMessage));
}

/** A trimmed, lowercase e-mail address. */
export function createEmailSchema(): StringSchema {
  const invalidMessage = translate('validation.email');
  return z.pipe(
    createRequiredTextSchema(EMAIL_MAX_LENGTH, translate('validation.emailRequired')).check(
      z.toLowerCase(),
    ),
    z.email(invalidMessage),
  );
}

export function createSelectionSchema(
  requiredMessage: string = translate('validation.selection'),
): SelectionSchema {
  return z.pipe(
    z.nullable(z.string()),
    z.string(requiredMessage).check(z.minLength(1, requiredMessage)),
  );
}

/** An existing calendar date as `YYYY-MM-DD`. Wrap it in `z.nullable` for an optional date. */
export function createDateSchema(
  invalidMessage: string = translate('validation.date'),
): SelectionSchema {
  return z.pipe(
    z.nullable(z.string()),
    z.iso.date(invalidMessage).check(z.regex(/^(19|20)/, translate('validation.year'))),
  );
}

/** A time of day as `HH:mm`. */
export function createTimeSchema(
  invalidMessage: string = translate('validation.time'),
): SelectionSchema {
  return z.pipe(
    z.nullable(z.string()),
    z.iso.time({ precision: z.TimePrecision.Minute, error: invalidMessage }),
  );
}

export function createIntegerSchema(min: number, max: number): z.ZodMiniType<number, number> {
  const message = translate('validation.integerRange', { min, max });
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}
