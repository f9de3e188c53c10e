import type { ReactElement } from 'react';

import { Button, type LabeledAction } from '@/components/ui/Button';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';

import { SettingsReadOnlyLine } from './SettingsReadOnlyLine';

/** The save button of a school setting, or the reason why the user cannot save. */
export function SettingsSaveButton(props: LabeledAction & { isLoading: boolean }): ReactElement {
  const { canWrite } = useWriteAccess('admin');
  return canWrite ? <Button {...props} /> : <SettingsReadOnlyLine />;
}
