import type * as z from 'zod/mini';

/** The messages that `schema` reports for `input`, by field. Empty for valid input. */
export function getFieldErrors(schema: z.ZodMiniType, input: unknown) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
