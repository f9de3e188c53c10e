import Copy from 'lucide-react-native/icons/copy';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { translate } from '@/locales/translate';

interface NewSlotActionsProps {
  onApply: () => void;
  onCopy: () => void;
}

interface ExistingSlotActionsProps extends NewSlotActionsProps {
  onMove: () => void;
  onDelete: () => void;
}

export function NewSlotActions({ onApply, onCopy }: NewSlotActionsProps): ReactElement {
  return (
    <Row wrap gap={SPACING.small}>
      <Button
        variant="secondary"
        icon={Copy}
        label={translate('timetables.slot.addAndCopy')}
        onPress={onCopy}
      />
      <Button label={translate('common.add')} onPress={onApply} style={styles.action} />
    </Row>
  );
}

export function ExistingSlotActions({
  onApply,
  onCopy,
  onMove,
  onDelete,
}: ExistingSlotActionsProps): ReactElement {
  const actions = [
    { icon: Copy, label: translate('timetables.slot.copy'), onPress: onCopy },
    { icon: Move, label: translate('timetables.slot.move'), onPress: onMove },
    { icon: Trash, label: translate('common.delete'), onPress: onDelete },
  ];
  return (
    <>
      <Row wrap gap={SPACING.small}>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            compact
            variant="secondary"
            style={styles.action}
          />
        ))}
      </Row>
      <Button label={translate('common.done')} onPress={onApply} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: SPACING.small } });
