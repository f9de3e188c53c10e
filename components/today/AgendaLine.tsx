import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';

interface AgendaLineProps {
  icon?: LucideIcon;
  text: string;
  numberOfLines?: number;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Static content below the text. */
  children?: ReactNode;
}

/** A secondary row between the lesson cards. */
export function AgendaLine({
  icon,
  text,
  numberOfLines,
  onPress,
  trailing,
  children,
}: AgendaLineProps): ReactElement {
  const style = [styles.line, icon && styles.inset];
  const content = (
    <>
      {icon && <Icon icon={icon} size={17} />}
      <Column flex gap={0}>
        <AppText variant="caption" numberOfLines={numberOfLines}>
          {text}
        </AppText>
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.tiny,
  },
  inset: { paddingHorizontal: 14, paddingVertical: SPACING.small },
});
