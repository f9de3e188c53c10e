import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { isIsoDate } from '@/lib/time/dates';
import type { EpochMillis } from '@/types/primitives';

import type { SubscriptionTerms } from '../subscriptionCodes';

const PROJECT_ERROR = '--project must be a Firebase project id';
const SCHOOL_ERROR = `--school must be a name of 1 to ${LIMITS.shortTextLength} characters`;
const SEATS_ERROR = '--seats must be a positive integer';
const ENDS_ERROR = '--ends must be a date in the format YYYY-MM-DD';

const optionsSchema = v.object({
  project: v.message(v.pipe(v.string(), v.nonEmpty()), PROJECT_ERROR),
  school: v.message(
    v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(LIMITS.shortTextLength)),
    SCHOOL_ERROR,
  ),
  seats: v.message(
    v.pipe(v.string(), v.transform(Number), v.safeInteger(), v.minValue(1)),
    SEATS_ERROR,
  ),
  ends: v.pipe(v.string(), v.check(isIsoDate, ENDS_ERROR)),
});

/** Throws an error whose message names each invalid option. */
export function parseMintArguments(
  args: string[],
  now: EpochMillis,
): { projectId: string; terms: SubscriptionTerms } {
  const { values } = parseArgs({
    args,
    options: {
      project: { type: 'string', default: '' },
      school: { type: 'string', default: '' },
      seats: { type: 'string', default: '' },
      ends: { type: 'string', default: '' },
    },
  });
  const result = v.safeParse(optionsSchema, values, { abortPipeEarly: true });
  if (!result.success) throw new Error(result.issues.map(({ message }) => message).join('\n'));

  const { project, school, seats, ends } = result.output;
  // The school's time zone is unknown until the code is redeemed.
  const endsAt = Date.parse(`${ends}T23:59:59.999Z`);
  if (endsAt <= now) throw new Error(`--ends must not be in the past, but is ${ends}`);
  return { projectId: project, terms: { schoolName: school, seatLimit: seats, endsAt } };
}
