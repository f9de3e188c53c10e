import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import { ChipField } from '@/components/fields/ChipField';
import { NumberStepper } from '@/components/fields/NumberStepper';
import { RequestFooter } from '@/components/members/RequestFooter';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/constants/limits';
import { useCallable } from '@/hooks/data/useCallable';
import { useSchool } from '@/hooks/session/useSession';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { useToast } from '@/hooks/ui/useToast';
import { formatCode } from '@/lib/codes';
import { countFreeSeats } from '@/lib/members/subscription';
import { translate } from '@/locales/translate';
import type { InviteCode } from '@/types/school';

const DEFAULT_VALID_DAYS = 7;

const ROLE_OPTIONS = (['teacher', 'staff'] as const).map((role) => ({
  value: role,
  label: translate(`school.roles.${role}`),
}));

const VALID_DAY_OPTIONS = [1, DEFAULT_VALID_DAYS, 30, LIMITS.inviteValidDays].map((count) => ({
  value: count,
  label: translate('invites.form.dayCount', { count }),
}));

export function NewInviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [role, setRole] = useState<InviteCode['role']>('teacher');
  const [validDays, setValidDays] = useState(DEFAULT_VALID_DAYS);
  const [maxUses, setMaxUses] = useState(1);
  const freeSeatCount = countFreeSeats(useSchool());
  const request = useCallable('createInviteCode');
  const copyText = useCopyText();
  const { showToast } = useToast();

  async function generateCode(): Promise<void> {
    const result = await request.call({ role, validDays, maxUses });
    if (!result) return;
    const code = formatCode(result.output.code);
    showToast(translate('invites.form.done', { code }), {
      action: { label: translate('sync.copy'), onPress: () => copyText(code) },
    });
    onClose();
  }

  return (
    <Sheet
      title={translate('invites.form.title')}
      onClose={onClose}
      footer={
        <RequestFooter
          request={request}
          icon={KeyRound}
          label={translate('invites.form.submit')}
          onPress={generateCode}
        />
      }
    >
      <ChipField
        label={translate('invites.form.role')}
        hint={translate(`members.role.descriptions.${role}`)}
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      <ChipField
        label={translate('invites.form.validDays')}
        options={VALID_DAY_OPTIONS}
        value={validDays}
        onChange={setValidDays}
      />
      <NumberStepper
        label={translate('invites.form.maxUses')}
        min={1}
        max={LIMITS.inviteUseCount}
        formatValue={(count) => translate('invites.form.useCount', { count })}
        value={maxUses}
        onChange={setMaxUses}
      />
      {freeSeatCount > 1 && (
        <Button
          variant="dashed"
          label={translate('invites.form.matchFreeSeats', { count: freeSeatCount })}
          onPress={() => setMaxUses(Math.min(freeSeatCount, LIMITS.inviteUseCount))}
        />
      )}
    </Sheet>
  );
}
