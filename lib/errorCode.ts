/** The `code` of a Firebase or Expo error, or '' for any other value. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
