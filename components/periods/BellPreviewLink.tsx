import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { BellsEditor } from '@/hooks/periods/useBellsEditor';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { clampDate } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

import { BellPreviewSheet } from './BellPreviewSheet';

/** A row that opens the bell preview on the draft of `editor`. */
export function BellPreviewLink({ editor }: { editor: BellsEditor }): ReactElement {
  const today = useSchoolDate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={translate('periods.preview.title')}
          subtitle={translate('periods.preview.hint')}
          leading={<IconBox icon={CalendarSearch} size={38} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <BellPreviewSheet
          calendar={editor.draftCalendar}
          semester={editor.semester}
          initialDate={clampDate(today, editor.semester)}
          subtitle={editor.isDirty ? translate('periods.preview.unsavedHint') : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
