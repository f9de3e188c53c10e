/** `YYYY-MM-DD` in the school's time zone. */
export type IsoDate = string;

/** `HH:mm` in the school's time zone. */
export type ClockTime = string;

/** Milliseconds since the epoch. Firestore stores each field named `…At` as a Timestamp. */
export type EpochMillis = number;

/** ISO weekday: 1 is Monday. */
export type Weekday = 1 | 2 | 3 | 4 | 5;

export type Level = 0 | 1 | 2 | 3 | 4;

export type Role = 'admin' | 'teacher' | 'staff';

export type LocationType = 'inclusive' | 'special';

export interface SyncedDocument {
  /** The Firestore document id. It is not stored as a field. */
  id: string;
  /** Server time of the last write; sync cursors compare against it. */
  updatedAt: EpochMillis;
  /** True on a tombstone. Hooks never return tombstones. */
  deleted: boolean;
}

export interface SchoolDocument extends SyncedDocument {
  schoolId: string;
}

export interface Versioned {
  /** 1 on creation, also over a tombstone, and incremented by each edit. */
  version: number;
  /** Ids of the most recent edits, oldest first. They make a replayed edit a no-op. */
  editIds: string[];
}

export interface TeacherOwned {
  ownerTeacherId: string;
  coTeacherIds: string[];
}
