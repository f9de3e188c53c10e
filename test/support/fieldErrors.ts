import * as v from 'valibot';

/** The messages that `schema` reports for `input`, by field. Empty for valid input. */
export function getFieldErrors(schema: v.GenericSchema, input: unknown) {
  const issues = v.safeParse(schema, input).issues ?? [];
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}
