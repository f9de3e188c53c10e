import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';

export function ConflictBanner(): ReactElement {
  const navigation = useNavigation();
  const { conflicts, reapplyEdit } = usePendingChanges();
  const { showToast, hideToast } = useToast();

  async function resolveConflicts(): Promise<void> {
    if (conflicts.some(({ overlaps }) => overlaps.length > 0)) {
      // The save's success toast would contradict the conflict screen.
      hideToast();
      navigation.navigate('PendingChanges');
      return;
    }
    for (const { id } of conflicts) {
      const isStored = await reapplyEdit(id, []);
      if (!isStored) return;
    }
    showToast(translate('sync.reapplied'));
  }

  return (
    <Banner
      tone="warning"
      message={translate('sync.conflict')}
      action={{ label: translate('sync.reload'), onPress: resolveConflicts }}
    />
  );
}
