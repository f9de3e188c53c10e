import * as v from 'valibot';

/** Returns null when `input` does not match `schema`. */
export function parseOrNull<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : null;
}
