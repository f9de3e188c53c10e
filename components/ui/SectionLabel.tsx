import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { Row } from './Layout';

interface SectionLabelProps {
  label: string;
  action?: LabeledAction;
}

export function SectionLabel({ label, action }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={10} style={!action && styles.row}>
      <AppText role="heading" aria-level={2} variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.rule} />
      {action && <Button {...action} variant="text" />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { marginTop: SPACING.tiny },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
