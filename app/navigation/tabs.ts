import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import School from 'lucide-react-native/icons/school';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';

import type { TabItem } from '@/components/navigation/tabItem';
import { translate } from '@/locales/translate';

import type { MemberRoute, TabName } from './routeDefinition';

export const TAB_ICONS: Record<TabName, LucideIcon> = {
  Today: Sun,
  Timetables: CalendarDays,
  Plans: NotebookPen,
  Students: Users,
  School,
};

export function createTabItems(
  tabRoutes: readonly MemberRoute<TabName>[],
  selectedName: string | undefined,
  openTab: (name: TabName) => void,
): TabItem[] {
  return tabRoutes.map(({ name, titleKey }) => ({
    label: translate(titleKey),
    icon: TAB_ICONS[name],
    isSelected: name === selectedName,
    onPress: () => openTab(name),
  }));
}
