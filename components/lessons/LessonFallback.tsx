import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { translate } from '@/locales/translate';

interface LessonFallbackProps {
  /** Selects the wording for a missing lesson or a missing plan. */
  area: 'lessons' | 'plans';
  isLoading: boolean;
}

export function LessonFallback({ area, isLoading }: LessonFallbackProps): ReactElement {
  const goBack = useGoBack();
  return (
    <NotFoundScreen
      screenTitle={translate(`${area}.title`)}
      isLoading={isLoading}
      icon={CalendarSearch}
      title={translate(`${area}.notFound.title`)}
      message={translate(`${area}.notFound.message`)}
      action={{ label: translate('lessons.notFound.action'), onPress: goBack }}
    />
  );
}
