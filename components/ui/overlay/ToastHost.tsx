import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FadeUp } from '@/components/ui/FadeUp';
import { IconBox } from '@/components/ui/IconBox';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { getTitleRowTop } from '@/components/ui/ScreenHeader';
import { STATUS_APPEARANCE } from '@/components/ui/statusAppearance';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { type Toast, useCurrentToast, useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';

const SHORT_TIMEOUT_MS = 3_000;
const LONG_TIMEOUT_MS = 8_000;

/** An interactive toast stays longer and can be dismissed. Any other passes taps through. */
function isInteractive(toast: Toast): boolean {
  return Boolean(toast.action ?? toast.onPress) || toast.tone === 'error';
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const toast = useCurrentToast();
  const { hideToast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, isInteractive(toast) ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;

  function runAction(callback: () => void): void {
    hideToast();
    callback();
  }

  const { title, message, tone = 'success', action, onPress } = toast;
  // Below the header's title row, so that the title, Back and the header's actions stay usable.
  const top = getTitleRowTop(insets.top) + SIZES.touchTarget + SPACING.gap;
  const showsIcon = !isNarrow || !action;
  const text = (
    <>
      {title ? (
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
      ) : null}
      <AppText variant={title ? 'caption' : 'strong'} numberOfLines={5}>
        {message}
      </AppText>
    </>
  );
  return (
    <View
      style={[
        styles.container,
        { top },
        isInteractive(toast) ? styles.interactive : styles.passive,
      ]}
    >
      <FadeUp style={styles.toast}>
        <Row role="alert" gap={SPACING.tiny}>
          {showsIcon && <IconBox {...STATUS_APPEARANCE[tone]} size={36} />}
          {onPress ? (
            <Touchable onPress={() => runAction(onPress)} style={styles.text}>
              {text}
            </Touchable>
          ) : (
            <View style={styles.text}>{text}</View>
          )}
          {action && (
            <Button variant="text" label={action.label} onPress={() => runAction(action.onPress)} />
          )}
          {isInteractive(toast) && (
            <IconButton icon={X} label={translate('common.dismiss')} onPress={hideToast} />
          )}
        </Row>
      </FadeUp>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: SPACING.gap, right: SPACING.gap, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    padding: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.small },
}));
