/** A browser shows push messages inside the app. */
export async function showPushNotification(): Promise<boolean> {
  return false;
}
