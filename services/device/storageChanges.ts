/** A phone runs one instance of the app, so no other writer changes its storage. */
export function subscribeToExternalStorageChanges(_listener: (key: string) => void): void {}
