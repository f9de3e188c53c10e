import { useState } from 'react';

import { useCalendar } from '@/hooks/schedule/useCalendar';
import { getDefaultDate } from '@/lib/today/defaultDate';
import type { IsoDate } from '@/types/primitives';

interface SelectedDate {
  date: IsoDate;
  defaultDate: IsoDate;
  selectDate: (date: IsoDate) => void;
}

/** The date that Today shows. A selection expires when `today` changes. */
export function useSelectedDate(today: IsoDate): SelectedDate {
  const defaultDate = getDefaultDate(useCalendar(), today);
  const [selection, setSelection] = useState<{ date: IsoDate; selectedOn: IsoDate } | null>(null);
  return {
    date: selection?.selectedOn === today ? selection.date : defaultDate,
    defaultDate,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
