import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { AttachmentSource } from '@/hooks/attachments/useAttachmentPicker';
import { createStyles } from '@/hooks/ui/createStyles';
import { translate } from '@/locales/translate';

const SOURCES: { source: AttachmentSource; icon: LucideIcon }[] = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: ImageIcon },
  { source: 'document', icon: FileText },
];

export function SourceButtons({
  onSelect,
}: {
  onSelect: (source: AttachmentSource) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap={SPACING.small}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          aria-label={translate(`attachments.sourceLabels.${source}`)}
          style={styles.button}
          onPress={() => onSelect(source)}
        >
          <Icon icon={icon} color="primary" size={22} />
          <AppText variant="strong" color="primary" align="center" maxFontSizeMultiplier={1.2}>
            {translate(`attachments.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: 14,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryOutline,
  },
}));
