import Archive from 'lucide-react-native/icons/archive';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { UnlinkedAccountNotice } from '@/components/staff/UnlinkedAccountNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useMember } from '@/hooks/session/useSession';
import type { StudentFilter } from '@/lib/students/studentFilter';
import { translate } from '@/locales/translate';

interface StudentsEmptyStateProps {
  filter: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

export function StudentsEmptyState({ filter, onChange }: StudentsEmptyStateProps): ReactElement {
  const { role, staffId } = useMember();
  const isSchoolLoaded = useIsSchoolLoaded();
  if (!isSchoolLoaded) return <LoadingState />;
  if (role === 'staff' && staffId === null) return <UnlinkedAccountNotice isEmptyState />;

  if (filter.query.trim() !== '' || filter.classId !== null) {
    return (
      <EmptyState
        icon={Search}
        title={translate('students.noMatch.title')}
        message={translate('students.noMatch.message')}
        action={{
          label: translate('students.noMatch.clear'),
          onPress: () => onChange({ ...filter, query: '', classId: null }),
        }}
      />
    );
  }
  const variant = role === 'staff' ? 'staff' : filter.view;
  return (
    <EmptyState
      icon={variant === 'archived' ? Archive : Users}
      title={translate(`students.empty.${variant}.title`)}
      message={translate(`students.empty.${variant}.message`)}
    />
  );
}
