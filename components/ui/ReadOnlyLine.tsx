import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Explains why a screen has no edit controls. */
export function ReadOnlyLine({ message }: { message: string }): ReactElement {
  return (
    <Row gap={SPACING.small}>
      <Icon icon={Lock} size={16} />
      <AppText flex variant="caption">
        {message}
      </AppText>
    </Row>
  );
}
