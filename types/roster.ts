import type { LocationType, SchoolDocument, TeacherOwned, Versioned } from './primitives';

export interface SchoolClass extends SchoolDocument, Versioned, TeacherOwned {
  name: string;
  kind: LocationType;
  /** 0 (kindergarten) to 12. */
  grade: number;
}

export interface Student extends SchoolDocument, Versioned, TeacherOwned {
  name: string;
  grade: number;
  inclusiveClassId: string | null;
  specialClassId: string | null;
  /** Disability category, as free text. */
  category: string;
  archived: boolean;
}

export interface Staff extends SchoolDocument, Versioned {
  name: string;
  /** The teacher who created the entry, or their successor. */
  ownerTeacherId: string;
  /** Grants access, so only the server writes it. */
  membershipId: string | null;
  /** Grants access, so only the server writes it. */
  studentIds: string[];
}
