import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonVariant, type LabeledAction } from '@/components/ui/Button';

interface RequestFooterProps extends LabeledAction {
  request: { isPending: boolean; errorMessage: string | null };
  variant?: ButtonVariant;
}

/** The submit button of a server call, below the error of its last attempt. */
export function RequestFooter({ request, ...buttonProps }: RequestFooterProps): ReactElement {
  return (
    <>
      {request.errorMessage !== null && <Banner tone="error" message={request.errorMessage} />}
      <Button {...buttonProps} isLoading={request.isPending} />
    </>
  );
}
