import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button, type LabeledAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { LIMITS } from '@/constants/limits';
import type { AttachmentPicker } from '@/hooks/attachments/useAttachmentPicker';
import { formatFileSize } from '@/lib/attachments/fileDetails';
import { translate } from '@/locales/translate';
import { openAppSettings } from '@/services/device/systemSettings';
import type { Attachment } from '@/types/teaching';

import { AttachmentView } from './AttachmentView';
import { SourceButtons } from './SourceButtons';

interface AttachmentFieldProps {
  attachment: Attachment | null;
  picker: AttachmentPicker;
  onRemove: () => void;
}

const SETTINGS_ACTION: LabeledAction = {
  label: translate('attachments.openSettings'),
  onPress: openAppSettings,
};

export function AttachmentField({
  attachment,
  picker,
  onRemove,
}: AttachmentFieldProps): ReactElement {
  return (
    <>
      <SectionLabel label={translate('attachments.title')} />
      {attachment ? (
        <Card gap={4}>
          <AttachmentView attachment={attachment} />
          <Button
            variant="text"
            icon={Trash}
            label={translate('attachments.remove')}
            onPress={onRemove}
          />
        </Card>
      ) : (
        <PickerControls {...picker} />
      )}
    </>
  );
}

function PickerControls({ openPicker, isPicking, error }: AttachmentPicker): ReactElement {
  if (isPicking) return <LoadingState message={translate('attachments.preparing')} />;
  const limit = formatFileSize(LIMITS.attachmentBytes);
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={translate(`attachments.errors.${error}`, { limit })}
          action={error === 'cameraDenied' ? SETTINGS_ACTION : undefined}
        />
      )}
      <SourceButtons onSelect={openPicker} />
      <AppText variant="caption">{translate('attachments.hint', { limit })}</AppText>
    </>
  );
}
