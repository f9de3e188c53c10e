import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { translate } from '@/locales/translate';

/** Displays `code` and copies it on press. */
export function CodeBox({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Touchable onPress={() => copyText(code)} style={styles.box}>
      <AppText variant="display" color="primary" align="center" style={styles.code}>
        {code}
      </AppText>
      <Row gap={SPACING.tiny}>
        <Icon icon={Copy} size={14} color="primary" />
        <AppText variant="small" color="primary">
          {translate('invites.copy')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.gap,
    borderRadius: RADII.iconBox,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryOutline,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 2 },
}));
