import type { ReactElement } from 'react';

import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

/** Renders nothing when the user can change school settings. */
export function SettingsReadOnlyLine(): ReactElement | null {
  const { readOnlyReason } = useWriteAccess('admin');
  if (!readOnlyReason) return null;
  return <ReadOnlyLine message={translate(`semesters.readOnly.${readOnlyReason}`)} />;
}
