import type { ComponentType } from 'react';

import { AccountTile } from '@/components/school/AccountTile';
import { ROLES } from '@/constants/enums';
import type { Role } from '@/types/primitives';

export const HUB_SECTIONS = ['life', 'settings', 'personal'] as const;

export interface HubEntry {
  /** `summary` entries are full-width cards above the sections; the others are tiles. */
  section: 'summary' | (typeof HUB_SECTIONS)[number];
  roles: readonly Role[];
  Component: ComponentType;
}

/** The contents of the School tab, in display order within each section. */
export const HUB_ENTRIES: readonly HubEntry[] = [
  { section: 'personal', roles: ROLES, Component: AccountTile },
];
