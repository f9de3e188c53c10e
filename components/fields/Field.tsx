import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a row. */
  flex?: boolean;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6} flex={flex}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap={6} align="flex-start">
          <Icon icon={CircleAlert} size={17} color="error" />
          <AppText flex variant="caption" weight="semibold" color="error">
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}
