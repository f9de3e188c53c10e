import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

interface FooterLinkProps {
  prompt?: string;
  label: string;
  onPress: () => void;
}

export function FooterLink({ prompt, label, onPress }: FooterLinkProps): ReactElement {
  return (
    <Row wrap justify="center" gap={SPACING.tiny}>
      {prompt ? (
        <AppText color="onPrimary" align="center" style={styles.prompt}>
          {prompt}
        </AppText>
      ) : null}
      <Touchable onPress={() => onPress()} style={styles.link}>
        <AppText color="onPrimary" weight="heavy" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: '100%' },
  link: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
