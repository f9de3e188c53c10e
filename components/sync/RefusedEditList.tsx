import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { translate } from '@/locales/translate';

import { DiscardButton } from './DiscardButton';
import { getRefusalMessage } from './refusalMessage';

export function RefusedEditList(): ReactElement | null {
  const { refused } = usePendingChanges();
  const copyText = useCopyText();
  if (refused.length === 0) return null;

  return (
    <>
      <SectionLabel label={translate('sync.notSaved')} />
      {refused.map((edit) => (
        <Card key={edit.id}>
          <Column gap={2}>
            <AppText variant="cardTitle">{edit.summary}</AppText>
            <AppText variant="caption" color="error">
              {getRefusalMessage(edit)}
            </AppText>
            {edit.attachmentName ? (
              <AppText variant="caption">
                {translate('sync.attachmentNotSaved', { name: edit.attachmentName })}
              </AppText>
            ) : null}
          </Column>
          {edit.text ? (
            <Card tone="neutral">
              <AppText selectable>{edit.text}</AppText>
            </Card>
          ) : null}
          <Row wrap justify="flex-end">
            <DiscardButton editId={edit.id} />
            {edit.text ? (
              <Button
                compact
                icon={Copy}
                label={translate('sync.copy')}
                onPress={() => copyText(edit.text)}
              />
            ) : null}
          </Row>
        </Card>
      ))}
    </>
  );
}
