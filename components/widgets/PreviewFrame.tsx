import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { RADII } from '@/constants/theme';
import { WIDGET_METRICS } from '@/constants/widgets';
import { createStyles } from '@/hooks/ui/createStyles';
import type { FrameContent } from '@/lib/widgets/content';

import { PreviewText } from './PreviewText';

interface PreviewFrameProps {
  label: string;
  content: FrameContent;
  size: Pick<ViewStyle, 'width' | 'height'>;
  /** The columns of the widget's body. */
  children: ReactNode;
}

const { padding, gap } = WIDGET_METRICS;

export function PreviewFrame({ label, content, size, children }: PreviewFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      <Row justify="space-between" gap={gap}>
        <PreviewText variant="strong" weight="heavy" color="primary">
          {content.title}
        </PreviewText>
        <PreviewText color="caption">{content.detail}</PreviewText>
      </Row>
      {content.message ? (
        <Column flex justify="center">
          <PreviewText variant="strong" color="body" align="center" numberOfLines={3}>
            {content.message}
          </PreviewText>
        </Column>
      ) : (
        <Row flex align="stretch" gap={gap}>
          {children}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    padding,
    gap,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: shadows.primary,
  },
}));
