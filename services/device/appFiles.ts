/** On a phone, the app's files are installed with it. */
export async function cacheAppFiles(): Promise<void> {}
