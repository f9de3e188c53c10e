import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ToneName } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { IconBox } from './IconBox';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={SPACING.card} style={styles.container}>
      <IconBox icon={icon} tone={tone} size={68} />
      <Column gap={SPACING.tiny} style={styles.text}>
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        {message ? <AppText align="center">{message}</AppText> : null}
      </Column>
      {action && <Button {...action} compact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: SPACING.gap },
  text: { width: '100%', maxWidth: 340 },
});
