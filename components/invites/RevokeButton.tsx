import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCallable } from '@/hooks/data/useCallable';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { formatCode } from '@/lib/codes';
import { translate } from '@/locales/translate';

interface RevokeButtonProps {
  code: string;
  style: StyleProp<ViewStyle>;
}

export function RevokeButton({ code, style }: RevokeButtonProps): ReactElement {
  const { call, isPending } = useCallable('revokeInviteCode');
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function revokeCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('invites.revoke.title', { code: formatCode(code) }),
      message: translate('invites.revoke.message'),
      confirmLabel: translate('invites.revoke.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await call({ code }, (message) => showToast(message, { tone: 'error' }));
    if (result) showToast(translate('invites.revoke.done'));
  }

  return (
    <Button
      compact
      variant="secondary"
      icon={Ban}
      label={translate('invites.revoke.action')}
      aria-label={translate('invites.revoke.actionLabel', { code: formatCode(code) })}
      isLoading={isPending}
      onPress={revokeCode}
      style={style}
    />
  );
}
