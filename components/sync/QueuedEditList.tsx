import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { QueuedChange } from '@/hooks/data/usePendingChanges';
import { translate } from '@/locales/translate';

export function QueuedEditList({ edits }: { edits: readonly QueuedChange[] }): ReactElement {
  return (
    <>
      <SectionLabel label={translate('sync.queuedSection')} />
      <Card>
        {edits.map(({ id, summary }) => (
          <Row key={id}>
            <IconBox icon={CloudUpload} size={36} />
            <AppText flex variant="strong">
              {summary}
            </AppText>
          </Row>
        ))}
        <AppText variant="caption">{translate('sync.queuedHint')}</AppText>
      </Card>
    </>
  );
}
