/** The document whose `messages` subcollection holds the pushes sent to `userId`. */
export function getInboxPath(userId: string): string {
  return `localPushInboxes/${userId}`;
}

export const MESSAGE_COLLECTION = 'messages';
