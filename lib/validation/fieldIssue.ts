import * as v from 'valibot';

export interface FieldIssue<Values> {
  field: keyof Values & string;
  message: string;
}

/** An object-level check that reports the result of `findIssue` on the field that it names. */
export function createIssueCheck<Values>(
  findIssue: (values: NoInfer<Values>) => FieldIssue<NoInfer<Values>> | null,
): v.RawCheckAction<Values> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    const issue = findIssue(input);
    if (!issue) return;
    const { field, message } = issue;
    addIssue({
      message,
      path: [{ type: 'unknown', origin: 'value', input, key: field, value: input[field] }],
    });
  });
}
