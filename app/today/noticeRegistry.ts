import type { ComponentType } from 'react';

import { TodayAnnouncements } from '@/components/announcements/TodayAnnouncements';
import { NextSemesterNotice } from '@/components/semesters/NextSemesterNotice';
import { SetupChecklist } from '@/components/semesters/SetupChecklist';
import { DayOffPlansNotice } from '@/components/plans/DayOffPlansNotice';
import { JoinedStaffNotice } from '@/components/staff/JoinedStaffNotice';
import { UnlinkedAccountNotice } from '@/components/staff/UnlinkedAccountNotice';
import { RenewalNotice } from '@/components/subscription/RenewalNotice';
import { NewTeacherNotice } from '@/components/today/NewTeacherNotice';
import { ADMIN_ROLES, ROLES, TEACHING_ROLES } from '@/constants/enums';
import type { Role } from '@/types/primitives';

export interface TodayNotice {
  roles: readonly Role[];
  /** Returns null when it has nothing to show. It is part of the start-up bundle. */
  Component: ComponentType;
}

/** The cards and banners above the lessons, in display order. */
export const TODAY_NOTICES: readonly TodayNotice[] = [
  { roles: ADMIN_ROLES, Component: RenewalNotice },
  { roles: ADMIN_ROLES, Component: SetupChecklist },
  { roles: ADMIN_ROLES, Component: NextSemesterNotice },
  { roles: ADMIN_ROLES, Component: JoinedStaffNotice },
  { roles: ['teacher'], Component: NewTeacherNotice },
  { roles: TEACHING_ROLES, Component: DayOffPlansNotice },
  { roles: ['staff'], Component: UnlinkedAccountNotice },
  { roles: ROLES, Component: TodayAnnouncements },
];
