import type { ComponentType } from 'react';

import { AnnouncementsTile } from '@/components/announcements/AnnouncementsTile';
import { InviteCodesTile } from '@/components/invites/InviteCodesTile';
import { MembersTile } from '@/components/members/MembersTile';
import { NotificationsTile } from '@/components/notifications/NotificationsTile';
import { PeriodTimesTile } from '@/components/periods/PeriodTimesTile';
import { AccountTile } from '@/components/school/AccountTile';
import { SchoolDetailsTile } from '@/components/school/SchoolDetailsTile';
import { ActiveSemesterCard } from '@/components/semesters/ActiveSemesterCard';
import { SemestersTile } from '@/components/semesters/SemestersTile';
import { StaffTile } from '@/components/staff/StaffTile';
import { SubscriptionTile } from '@/components/subscription/SubscriptionTile';
import { WidgetsTile } from '@/components/widgets/WidgetsTile';
import { ADMIN_ROLES, ROLES, TEACHING_ROLES } from '@/constants/enums';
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
  { section: 'summary', roles: ROLES, Component: ActiveSemesterCard },
  { section: 'life', roles: ROLES, Component: AnnouncementsTile },
  { section: 'life', roles: TEACHING_ROLES, Component: StaffTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: SemestersTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: PeriodTimesTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: MembersTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: InviteCodesTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: SchoolDetailsTile },
  { section: 'settings', roles: ADMIN_ROLES, Component: SubscriptionTile },
  { section: 'personal', roles: ROLES, Component: NotificationsTile },
  { section: 'personal', roles: ROLES, Component: WidgetsTile },
  { section: 'personal', roles: ROLES, Component: AccountTile },
];
