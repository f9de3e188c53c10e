import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

import { AppText } from './AppText';
import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { STATUS_APPEARANCE, type StatusTone } from './statusAppearance';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: LabeledAction;
}

const BORDER_ALPHA_HEX = '33';

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const appearance = STATUS_APPEARANCE[tone];
  const { fill, accent } = useTheme().tones[appearance.tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      gap={10}
      style={[styles.banner, { backgroundColor: fill, borderColor: accent + BORDER_ALPHA_HEX }]}
    >
      <Icon icon={icon ?? appearance.icon} tone={appearance.tone} />
      <Column flex gap={0} style={styles.text}>
        {title ? (
          <AppText weight="heavy" tone={appearance.tone}>
            {title}
          </AppText>
        ) : null}
        <AppText weight={title ? 'regular' : 'semibold'} tone={appearance.tone}>
          {message}
        </AppText>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText weight="heavy" align="right" tone={appearance.tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: 16, borderWidth: 1 },
  text: { paddingVertical: SPACING.gap },
  action: { justifyContent: 'center', maxWidth: '40%' },
});
