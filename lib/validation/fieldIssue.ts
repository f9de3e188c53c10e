import * as z from 'zod/mini';

export interface FieldIssue<Values> {
  field: keyof Values & string;
  message: string;
}

/** An object-level check that reports the result of `findIssue` on the field that it names. */
export function createIssueCheck<Values>(
  findIssue: (values: Values) => FieldIssue<Values> | null,
): z.core.$ZodCheck<Values> {
  return z.superRefine<Values>((values, context) => {
    const issue = findIssue(values);
    if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
  });
}
