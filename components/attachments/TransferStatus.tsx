import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useAttachmentTransfer } from '@/hooks/attachments/useAttachmentTransfer';
import { translate } from '@/locales/translate';

export function TransferStatus({ attachmentId }: { attachmentId: string }): ReactElement | null {
  const transfer = useAttachmentTransfer(attachmentId);
  if (!transfer) return null;
  if (transfer === 'queued') {
    return (
      <Row gap={SPACING.small}>
        <Icon icon={CloudUpload} size={16} />
        <AppText flex variant="caption">
          {translate('attachments.waiting')}
        </AppText>
      </Row>
    );
  }
  const percent = Math.round(transfer.fraction * 100);
  const label = translate(
    transfer.direction === 'upload' ? 'attachments.uploading' : 'attachments.downloading',
    { percent },
  );
  return (
    <Column gap={SPACING.tiny}>
      <ProgressBar fraction={transfer.fraction} label={label} />
      <AppText variant="caption">{label}</AppText>
    </Column>
  );
}
