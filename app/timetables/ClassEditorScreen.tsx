import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { ClassForm } from '@/components/classes/ClassForm';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/locales/translate';

export function ClassEditorScreen(): ReactElement {
  const { classId, timetableSemesterId } = useRouteParams<'ClassEditor'>();
  const schoolClass = useDocument('schoolClasses', classId);
  const isSchoolLoaded = useIsSchoolLoaded();
  const [baseClass, setBaseClass] = useState(schoolClass);
  if (schoolClass && schoolClass.id !== baseClass?.id) setBaseClass(schoolClass);

  if (!classId) return <ClassForm timetableSemesterId={timetableSemesterId} />;
  if (baseClass?.id === classId) return <ClassForm key={classId} baseClass={baseClass} />;
  return (
    <NotFoundScreen
      screenTitle={translate('classes.title')}
      isLoading={!isSchoolLoaded}
      icon={SearchX}
      title={translate('classes.notFound')}
      message={translate('refusals.notFound')}
    />
  );
}
