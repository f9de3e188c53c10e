import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { usePlanEdits } from '@/hooks/plans/usePlanEdits';
import { useToast } from '@/hooks/ui/useToast';
import type { PlanCopy } from '@/lib/plans/planCopies';
import { translate } from '@/locales/translate';

interface SaveCopiesButtonProps {
  copies: readonly PlanCopy[];
  /** The label while `copies` is empty. */
  disabledLabel?: string;
  onSaved: () => void;
}

export function SaveCopiesButton({
  copies,
  disabledLabel = translate('plans.copy.nothing'),
  onSaved,
}: SaveCopiesButtonProps): ReactElement {
  const { copyPlans } = usePlanEdits();
  const { showToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const count = copies.length;

  async function saveCopies(): Promise<void> {
    setIsSaving(true);
    const isStored = await copyPlans(copies);
    setIsSaving(false);
    if (!isStored) return;
    showToast(translate('plans.copy.copied', { count }));
    onSaved();
  }

  return (
    <Button
      icon={Copy}
      label={count > 0 ? translate('plans.copy.confirm', { count }) : disabledLabel}
      disabled={count === 0}
      isLoading={isSaving}
      onPress={saveCopies}
    />
  );
}
