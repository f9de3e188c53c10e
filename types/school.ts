import type {
  EpochMillis,
  IsoDate,
  Role,
  SchoolDocument,
  SyncedDocument,
  Versioned,
} from './primitives';

/** `id` equals `schoolId`. Administrators write `name` and `timeZone`; the server writes the rest. */
export interface School extends SchoolDocument, Versioned {
  name: string;
  timeZone: string;
  /** The last four characters only. */
  subscriptionCode: string;
  subscriptionStatus: 'active' | 'expired';
  subscriptionEndsAt: EpochMillis;
  seatLimit: number;
  seatCount: number;
  createdAt: EpochMillis;
}

/** `id` equals `userId`. Server-written. */
export interface Membership extends SchoolDocument {
  userId: string;
  displayName: string;
  role: Role;
  status: 'active' | 'removed';
  /** The linked `staff` document of a member with role `staff`. */
  staffId: string | null;
  joinedAt: EpochMillis;
}

/** `id` is `{schoolId}_{userId}`. Server-written; keeps an author's name after they leave. */
export interface FormerMember extends SchoolDocument {
  userId: string;
  displayName: string;
  leftAt: EpochMillis;
}

/** `id` equals `code`. Server-written. */
export interface InviteCode extends SchoolDocument {
  code: string;
  role: Exclude<Role, 'admin'>;
  expiresAt: EpochMillis;
  maxUses: number;
  uses: number;
  revoked: boolean;
  createdAt: EpochMillis;
}

export interface Announcement extends SchoolDocument, Versioned {
  title: string;
  body: string;
  notify: boolean;
  sendEmail: boolean;
  /** Null on creation; the server sets it after attempting the e-mail. */
  emailStatus: 'sent' | 'failed' | null;
  pinned: boolean;
  /** The last date on which Today shows it. */
  visibleUntil: IsoDate | null;
  authorId: string;
  createdAt: EpochMillis;
  editedAt: EpochMillis | null;
}

/** `id` is `{announcementId}_{userId}`. */
export interface AnnouncementRead extends SchoolDocument, Versioned {
  announcementId: string;
  userId: string;
}

/** `id` equals `userId`. It has no `schoolId`. */
export interface NotificationPref extends SyncedDocument, Versioned {
  userId: string;
  classStart: boolean;
  leadMinutes: 5 | 10 | 15;
  changes: boolean;
  announcements: boolean;
  /** The token of the device that registered last. Only the server writes it. */
  pushToken: string | null;
}
