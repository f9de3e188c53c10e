import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useNamesById } from '@/hooks/data/useNamesById';
import { type ConflictingChange, usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';

import { DiscardButton } from './DiscardButton';
import { OverlapChoice, type OverlapSide } from './OverlapChoice';

export function ConflictCard({ conflict }: { conflict: ConflictingChange }): ReactElement {
  const { id, summary, overlaps } = conflict;
  const { reapplyEdit } = usePendingChanges();
  const { showToast } = useToast();
  const namesById = useNamesById();
  const [sidesByKey, setSidesByKey] = useState<Record<string, OverlapSide>>({});

  async function applyChoices(): Promise<void> {
    const keysToKeepTheirs = overlaps
      .map(({ key }) => key)
      .filter((key) => sidesByKey[key] === 'theirs');
    if (await reapplyEdit(id, keysToKeepTheirs)) showToast(translate('sync.reapplied'));
  }

  return (
    <Card>
      <Column gap={2}>
        <AppText variant="cardTitle">{summary}</AppText>
        <AppText variant="caption">
          {translate(overlaps.length > 0 ? 'sync.overlapHint' : 'sync.noOverlapHint')}
        </AppText>
      </Column>
      {overlaps.map((overlap) => (
        <OverlapChoice
          key={overlap.key}
          overlap={overlap}
          namesById={namesById}
          value={sidesByKey[overlap.key] ?? 'mine'}
          onChange={(side) => setSidesByKey({ ...sidesByKey, [overlap.key]: side })}
        />
      ))}
      <Row wrap justify="flex-end">
        <DiscardButton editId={id} />
        <Button compact label={translate('sync.reapply')} onPress={applyChoices} />
      </Row>
    </Card>
  );
}
