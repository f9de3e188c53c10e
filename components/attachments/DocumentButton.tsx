import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useAttachmentExport } from '@/hooks/attachments/useAttachmentExport';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatFileSize } from '@/lib/attachments/fileDetails';
import { translate } from '@/locales/translate';
import type { Attachment } from '@/types/teaching';

import { EXPORT_ICONS } from './exportIcons';

export function DocumentButton({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const { method, exportFile, isExporting } = useAttachmentExport(attachment);
  const details = [formatFileSize(attachment.byteCount), translate(`attachments.${method}`)];
  return (
    <Touchable
      disabled={isExporting}
      aria-busy={isExporting}
      style={styles.button}
      onPress={exportFile}
    >
      <Icon icon={FileText} color="primary" size={24} />
      <Column flex gap={0}>
        <AppText variant="strong" numberOfLines={2}>
          {attachment.name}
        </AppText>
        <AppText variant="caption">{details.join(' · ')}</AppText>
      </Column>
      <Icon icon={EXPORT_ICONS[method]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.fill,
  },
}));
