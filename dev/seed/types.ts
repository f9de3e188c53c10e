import type { CollectionName, Fields, SchoolData } from '@/types/collections';
import type { EpochMillis, IsoDate, Role } from '@/types/primitives';

export interface SeedOptions {
  today: IsoDate;
  timeZone: string;
  /** Matches `[a-z0-9-]+`. It starts each id and names the e-mail domain, `{prefix}.test`. */
  prefix?: string;
  /** The server's clock, which `today` need not follow. Defaults to the current time. */
  serverTime?: EpochMillis;
}

export interface SeedAccount {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  role: Role;
}

export interface SeededSchool<AccountKey extends string = 'admin' | 'teacher' | 'aide'> {
  schoolId: string;
  today: IsoDate;
  timeZone: string;
  accounts: Record<AccountKey, SeedAccount>;
  data: SchoolData<CollectionName>;
}

/** A document before `assembleSchool` adds its metadata. */
export type Draft<Name extends CollectionName> = Fields<Name> & { id: string };

export type Drafts<Name extends CollectionName> = { [Key in Name]: Draft<Key>[] };
