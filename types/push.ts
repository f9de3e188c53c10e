export type PushTarget =
  { kind: 'announcement'; announcementId: string } | { kind: 'timetable'; timetableId: string };

/** `title` and `body` appear on a lock screen, so the backend never adds a student's name. */
export interface PushPayload {
  title: string;
  body: string;
  target: PushTarget;
}
