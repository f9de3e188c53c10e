import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { Attachment } from '@/types/teaching';

import { DocumentButton } from './DocumentButton';
import { PhotoThumbnail } from './PhotoThumbnail';
import { TransferStatus } from './TransferStatus';

export function AttachmentView({ attachment }: { attachment: Attachment }): ReactElement {
  return (
    <Column key={attachment.id} gap={SPACING.small}>
      {attachment.kind === 'photo' ? (
        <PhotoThumbnail attachment={attachment} />
      ) : (
        <DocumentButton attachment={attachment} />
      )}
      <TransferStatus attachmentId={attachment.id} />
    </Column>
  );
}
