import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/overlay/Overlay';
import { PHOTO_VIEWER_BACKGROUND, SPACING } from '@/constants/theme';
import { useAttachmentExport } from '@/hooks/attachments/useAttachmentExport';
import { translate } from '@/locales/translate';
import type { Attachment } from '@/types/teaching';

import { EXPORT_ICONS } from './exportIcons';

interface PhotoViewerProps {
  attachment: Attachment;
  uri: string;
  onClose: () => void;
}

const ZOOM_SCALE = 2;

export function PhotoViewer({ attachment, uri, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { method, exportFile, isExporting } = useAttachmentExport(attachment);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = Math.min(windowSize.width, windowSize.height * aspectRatio);
  const width = isZoomed ? fittedWidth * ZOOM_SCALE : fittedWidth;
  return (
    <Overlay label={translate('attachments.photo')} onClose={onClose}>
      <View style={styles.viewer}>
        <ScrollView contentContainerStyle={styles.verticalContent}>
          <ScrollView horizontal contentContainerStyle={styles.horizontalContent}>
            <Image
              source={{ uri }}
              accessibilityLabel={translate('attachments.photo')}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={{ width, height: width / aspectRatio }}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </ScrollView>
        </ScrollView>
        <Row
          gap={SPACING.small}
          style={[styles.controls, { top: insets.top, right: insets.right }]}
        >
          <IconButton
            variant="outlined"
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={translate(isZoomed ? 'attachments.zoomOut' : 'attachments.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton
            variant="outlined"
            icon={EXPORT_ICONS[method]}
            label={translate(`attachments.${method}`)}
            disabled={isExporting}
            onPress={exportFile}
          />
          <IconButton
            variant="outlined"
            icon={X}
            label={translate('common.close')}
            onPress={onClose}
          />
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PHOTO_VIEWER_BACKGROUND },
  verticalContent: { flexGrow: 1 },
  horizontalContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { position: 'absolute', padding: SPACING.card },
});
