import { account } from './account';
import { announcements } from './announcements';
import { attachments } from './attachments';
import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { compare } from './compare';
import { conflicts } from './conflicts';
import { exporting } from './exporting';
import { fields } from './fields';
import { goals } from './goals';
import { invites } from './invites';
import { lessons } from './lessons';
import { members } from './members';
import { messages } from './messages';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { periods } from './periods';
import { plans } from './plans';
import { printing } from './printing';
import { records } from './records';
import { recovery } from './recovery';
import { refusals } from './refusals';
import { reports } from './reports';
import { school } from './school';
import { semesters } from './semesters';
import { staff } from './staff';
import { students } from './students';
import { subscription } from './subscription';
import { sync } from './sync';
import { timetables } from './timetables';
import { today } from './today';
import { validation } from './validation';
import { widgets } from './widgets';

export const en = {
  account,
  announcements,
  attachments,
  auth,
  classes,
  common,
  compare,
  conflicts,
  exporting,
  fields,
  goals,
  invites,
  lessons,
  members,
  messages,
  navigation,
  notifications,
  periods,
  plans,
  printing,
  records,
  recovery,
  refusals,
  reports,
  school,
  semesters,
  staff,
  students,
  subscription,
  sync,
  timetables,
  today,
  validation,
  widgets,
} as const;
