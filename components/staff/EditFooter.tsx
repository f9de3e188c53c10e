import type { ComponentProps, ReactElement } from 'react';

import { RequestFooter } from '@/components/members/RequestFooter';
import { Button, type LabeledAction } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

interface EditFooterProps extends LabeledAction {
  /** Set when the action is a server call. */
  request?: ComponentProps<typeof RequestFooter>['request'];
}

/** An edit button, or the reason for its absence once the subscription has expired. */
export function EditFooter({ request, ...action }: EditFooterProps): ReactElement {
  const { canWrite } = useWriteAccess();
  if (!canWrite) return <ReadOnlyLine message={translate('staff.expired')} />;
  return request ? <RequestFooter request={request} {...action} /> : <Button {...action} />;
}
