/** Reports each key that another tab writes or removes. */
export function subscribeToExternalStorageChanges(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key) listener(key);
  });
}
