import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { PAGE_SIZE } from '@/lib/export/imageSize';
import { translate } from '@/locales/translate';

import { GridPage, type GridPageProps } from './GridPage';

/** Later rows would fall outside the preview's frame. */
const MAX_PREVIEW_ROW_COUNT = 12;

export function PagePreview({ document, schoolName }: GridPageProps): ReactElement {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const grids = document.grids.map((grid) => ({
    ...grid,
    rows: grid.rows.slice(0, MAX_PREVIEW_ROW_COUNT),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={translate('exporting.preview')}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {frameWidth > 0 && (
        <View
          aria-hidden
          style={[styles.page, { transform: [{ scale: frameWidth / PAGE_SIZE.width }] }]}
        >
          <GridPage document={{ ...document, grids }} schoolName={schoolName} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  page: { position: 'absolute', width: PAGE_SIZE.width, transformOrigin: 'left top' },
}));
