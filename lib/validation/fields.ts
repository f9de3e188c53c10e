import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { isIsoDate } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

type StringSchema = v.GenericSchema<string>;

/** Accepts the null of an empty picker as input, and rejects it during validation. */
type SelectionSchema = v.GenericSchema<string | null, string>;

const EMAIL_MAX_LENGTH = 254;

/** Unlike `v.email`, it accepts an apostrophe, as in o'neil@maple.org. */
const EMAIL_PATTERN = /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

/** Trimmed text that may be empty. `maxLength` counts UTF-16 code units, as the security rules do. */
export function createOptionalTextSchema(maxLength: number = LIMITS.shortTextLength): StringSchema {
  // A function, because the first `toLocaleString` call loads locale data, which would delay start-up.
  const getMessage = (): string =>
    translate('validation.tooLong', { limit: maxLength.toLocaleString('en-US') });
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength, getMessage));
}

export function createRequiredTextSchema(
  maxLength: number = LIMITS.shortTextLength,
  requiredMessage: string = translate('validation.required'),
): StringSchema {
  return v.pipe(createOptionalTextSchema(maxLength), v.nonEmpty(requiredMessage));
}

/** A trimmed, lowercase e-mail address. */
export function createEmailSchema(): StringSchema {
  return v.pipe(
    createRequiredTextSchema(EMAIL_MAX_LENGTH, translate('validation.emailRequired')),
    v.toLowerCase(),
    v.regex(EMAIL_PATTERN, translate('validation.email')),
  );
}

/** An existing calendar date as `YYYY-MM-DD`. Wrap it in `v.nullable` for an optional date. */
export function createDateSchema(
  invalidMessage: string = translate('validation.date'),
): SelectionSchema {
  return v.pipe(
    v.nullable(v.string()),
    v.string(invalidMessage),
    v.check(isIsoDate, invalidMessage),
    v.regex(/^(19|20)/, translate('validation.year')),
  );
}

/** A time of day as `HH:mm`. */
export function createTimeSchema(
  invalidMessage: string = translate('validation.time'),
): SelectionSchema {
  return v.pipe(v.nullable(v.string()), v.string(invalidMessage), v.isoTime(invalidMessage));
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = translate('validation.integerRange', { min, max });
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
