import { parseArgs } from 'node:util';

import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import type { EpochMillis } from '@/types/primitives';

import type { SubscriptionTerms } from '../subscriptionCodes';

const PROJECT_ERROR = '--project must be a Firebase project id';
const SCHOOL_ERROR = `--school must be a name of 1 to ${LIMITS.shortTextLength} characters`;
const SEATS_ERROR = '--seats must be a positive integer';
const ENDS_ERROR = '--ends must be a date in the format YYYY-MM-DD';

const optionsSchema = z.object({
  project: z.string(PROJECT_ERROR).check(z.minLength(1, PROJECT_ERROR)),
  school: z
    .string(SCHOOL_ERROR)
    .check(
      z.trim(),
      z.minLength(1, SCHOOL_ERROR),
      z.maxLength(LIMITS.shortTextLength, SCHOOL_ERROR),
    ),
  seats: z.pipe(z.coerce.number(SEATS_ERROR), z.int(SEATS_ERROR).check(z.positive(SEATS_ERROR))),
  ends: z.iso.date(ENDS_ERROR),
});

/** Throws an error whose message names each invalid option. */
export function parseMintArguments(
  args: string[],
  now: EpochMillis,
): { projectId: string; terms: SubscriptionTerms } {
  const { values } = parseArgs({
    args,
    options: {
      project: { type: 'string' },
      school: { type: 'string' },
      seats: { type: 'string' },
      ends: { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success)
    throw new Error(result.error.issues.map(({ message }) => message).join('\n'));

  const { project, school, seats, ends } = result.data;
  // The school's time zone is unknown until the code is redeemed.
  const endsAt = Date.parse(`${ends}T23:59:59.999Z`);
  if (endsAt <= now) throw new Error(`--ends must not be in the past, but is ${ends}`);
  return { projectId: project, terms: { schoolName: school, seatLimit: seats, endsAt } };
}
