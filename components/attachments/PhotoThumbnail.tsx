import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';
import type { Attachment } from '@/types/teaching';

import { PhotoViewer } from './PhotoViewer';

export function PhotoThumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { state, retryLoad } = useAttachmentUri(attachment);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (state.status === 'loading') {
    return (
      <View style={styles.frame}>
        <ActivityIndicator
          accessibilityLabel={translate('common.loading')}
          color={colors.primary}
        />
      </View>
    );
  }
  if (state.status !== 'loaded') {
    return (
      <View style={styles.frame}>
        <Icon icon={ImageOff} size={24} />
        <AppText variant="caption" align="center">
          {translate(
            state.status === 'offline' ? 'attachments.photoUnavailable' : 'attachments.photoFailed',
          )}
        </AppText>
        <Button variant="text" label={translate('common.retry')} onPress={retryLoad} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={translate('attachments.viewPhoto')}
        style={styles.frame}
        onPress={() => setIsViewerOpen(true)}
      >
        {/* The disk cache would keep a copy after the record is deleted. */}
        <Image
          source={{ uri: state.uri }}
          accessibilityLabel={translate('attachments.photo')}
          contentFit="cover"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          attachment={attachment}
          uri={state.uri}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 170,
    maxWidth: 360,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.gap,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
