import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { PAGE_SIZE } from '@/lib/export/imageSize';
import { translate } from '@/locales/translate';

import { GridPage, type GridPageProps } from './GridPage';

/** Limits the cost of opening the sheet for a long grid. */
const MAX_PREVIEW_ROW_COUNT = 10;

export function PagePreview({ document, schoolName }: GridPageProps): ReactElement {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const [pageHeight, setPageHeight] = useState<number>(PAGE_SIZE.height);
  const isTruncated = document.grids.some(({ rows }) => rows.length > MAX_PREVIEW_ROW_COUNT);
  const grids = document.grids.map((grid) => ({
    ...grid,
    rows: grid.rows.slice(0, MAX_PREVIEW_ROW_COUNT),
  }));
  return (
    <>
      {isTruncated && (
        <AppText variant="caption">
          {translate('exporting.partialPreview', { rowCount: MAX_PREVIEW_ROW_COUNT })}
        </AppText>
      )}
      <View
        accessible
        role="img"
        aria-label={translate('exporting.preview')}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio: PAGE_SIZE.width / pageHeight }]}
      >
        {frameWidth > 0 && (
          <View
            aria-hidden
            onLayout={({ nativeEvent }) =>
              setPageHeight(Math.max(PAGE_SIZE.height, nativeEvent.layout.height))
            }
            style={[styles.page, { transform: [{ scale: frameWidth / PAGE_SIZE.width }] }]}
          >
            <GridPage document={{ ...document, grids }} schoolName={schoolName} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  page: { position: 'absolute', width: PAGE_SIZE.width, transformOrigin: 'left top' },
}));
