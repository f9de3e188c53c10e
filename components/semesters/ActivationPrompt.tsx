import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useActivateSemester } from '@/hooks/semesters/useActivateSemester';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

export function ActivationPrompt({ semester }: { semester: Semester }): ReactElement {
  const { activateSemester, isPending } = useActivateSemester(semester);
  const hasActiveSemester = useCalendar().activeSemester !== null;
  const isOffline = useIsOffline();
  return (
    <>
      <Divider />
      <AppText>
        {translate(isOffline ? 'semesters.activation.offlineHint' : 'semesters.activation.hint')}
      </AppText>
      <Button
        compact
        variant={hasActiveSemester ? 'secondary' : 'primary'}
        icon={CalendarCheck}
        label={translate('semesters.activation.action')}
        isLoading={isPending}
        disabled={isOffline}
        onPress={activateSemester}
      />
    </>
  );
}
