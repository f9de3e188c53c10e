import { memoize } from 'es-toolkit/function/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { FONTS, LIGHT_THEME } from '@/constants/theme';
import { PAGE_SIZE } from '@/lib/export/imageSize';

const { colors } = LIGHT_THEME;

/** Points per layout unit. A capture has the device's pixel ratio, so the layout sets its size. */
export const PageScaleContext = createContext(1);

const getPageStyles = memoize((scale: number) => {
  function createFont(size: number, fontFamily: string, color: string): TextStyle {
    return { fontFamily, color, fontSize: size * scale, lineHeight: size * 1.3 * scale };
  }

  return StyleSheet.create({
    page: {
      width: PAGE_SIZE.width * scale,
      minHeight: PAGE_SIZE.height * scale,
      padding: 40 * scale,
      gap: 18 * scale,
      backgroundColor: colors.card,
    },
    header: {
      paddingBottom: 14 * scale,
      borderBottomWidth: 3 * scale,
      borderColor: colors.primary,
    },
    footer: { gap: 5 * scale },
    legend: { flexDirection: 'row', gap: 22 * scale, marginBottom: 3 * scale },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 7 * scale },
    swatch: { width: 34 * scale, height: 24 * scale },

    table: { flexGrow: 1, gap: 4 * scale },
    tableRow: { flexDirection: 'row', gap: 20 * scale },
    bodyRow: { flexGrow: 1, minHeight: 48 * scale },
    gridSegment: { flex: 1, flexDirection: 'row', gap: 4 * scale },
    rowHeader: { width: 112 * scale, justifyContent: 'center' },
    narrowRowHeader: { width: 76 * scale },
    cell: { flex: 1, gap: 2 * scale },
    emptyCell: { borderRadius: 8 * scale, backgroundColor: colors.page },
    centered: { maxWidth: '100%', textAlign: 'center' },

    entry: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 3 * scale,
      borderRadius: 8 * scale,
      overflow: 'hidden',
    },
    specialBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 * scale },
    inclusive: {},
    special: { paddingHorizontal: 8 * scale },
    shaded: { backgroundColor: colors.fill },
    faint: {
      borderWidth: scale,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
      backgroundColor: colors.card,
    },
    clash: { borderWidth: 2 * scale, borderColor: colors.clash },

    eyebrow: createFont(14, FONTS.semibold, colors.primary),
    title: createFont(32, FONTS.heavy, colors.heading),
    subtitle: createFont(15, FONTS.regular, colors.body),
    heading: createFont(17, FONTS.heavy, colors.heading),
    label: createFont(16, FONTS.semibold, colors.heading),
    compactLabel: createFont(13, FONTS.semibold, colors.heading),
    detail: createFont(12, FONTS.regular, colors.body),
  });
});

export function usePageStyles(): ReturnType<typeof getPageStyles> {
  return getPageStyles(useContext(PageScaleContext));
}
