import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button, type ButtonVariant, type LabeledAction } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useWriteAccess, type Owner } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

interface GoalSaveButtonProps extends LabeledAction {
  owner?: Owner;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

/** Without write access to `owner`, renders the reason instead of the button. */
export function GoalSaveButton({ owner, ...buttonProps }: GoalSaveButtonProps): ReactElement {
  const { readOnlyReason } = useWriteAccess(owner);
  if (readOnlyReason)
    return <ReadOnlyLine message={translate(`goals.readOnly.${readOnlyReason}`)} />;
  return <Button icon={Check} {...buttonProps} />;
}
