import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { RADII, SIZES, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';

interface IconBoxProps {
  icon?: LucideIcon;
  /** One or two characters shown instead of an icon. */
  text?: string;
  tone?: ToneName;
  size?: number;
}

export const IconBox = memo(function IconBox({
  icon,
  text,
  tone = 'brand',
  size = SIZES.touchTarget,
}: IconBoxProps): ReactElement {
  const { tones } = useTheme();
  const scale = size / SIZES.touchTarget;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADII.iconBox * scale,
        backgroundColor: tones[tone].fill,
      }}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={22 * scale} />
      ) : (
        <AppText
          variant={scale < 1 ? 'small' : 'cardTitle'}
          weight="heavy"
          tone={tone}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      )}
    </Column>
  );
});
