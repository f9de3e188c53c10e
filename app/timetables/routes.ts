import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES, TEACHING_ROLES } from '@/constants/enums';

const listArea = createLazyArea(() => importArea('timetables'));
// A separate area, so that the list opens without evaluating the gesture library.
const editorArea = createLazyArea(() => importArea('timetableEditor'));

export const timetableRoutes: MemberRoute[] = [
  {
    name: 'Timetables',
    path: 'timetables',
    roles: ROLES,
    titleKey: 'navigation.tabs.timetables',
    component: listArea.createScreen('TimetablesScreen'),
  },
  {
    name: 'TimetableEditor',
    path: 'timetables/:timetableId',
    roles: ROLES,
    titleKey: 'timetables.editor.title',
    component: editorArea.createScreen('TimetableEditorScreen'),
  },
  {
    name: 'ClassEditor',
    path: 'class-editor',
    roles: TEACHING_ROLES,
    titleKey: 'classes.title',
    component: listArea.createScreen('ClassEditorScreen'),
  },
];
