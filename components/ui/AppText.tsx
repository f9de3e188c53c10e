import { mapValues } from 'es-toolkit/object/mapValues';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, FONTS, MAX_FONT_SCALES, type ToneName } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

export type TextVariant = keyof ReturnType<typeof useStyles>;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Colors the text with the accent of this tone. */
  tone?: ToneName;
  weight?: keyof typeof FONTS;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  flex,
  maxFontSizeMultiplier = MAX_FONT_SCALES.content,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        styles[variant],
        color && colorStyles[color],
        tone && toneStyles[tone],
        weight && weightStyles[weight],
        align && layoutStyles[align],
        flex && layoutStyles.flex,
        style,
      ]}
    />
  );
});

const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

const useToneStyles = createStyles(({ tones }) =>
  mapValues(tones, ({ accent }) => ({ color: accent })),
);

const weightStyles = StyleSheet.create(mapValues(FONTS, (fontFamily) => ({ fontFamily })));

const layoutStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  flex: { flex: 1 },
});

const useStyles = createStyles(({ colors }) => ({
  display: {
    fontFamily: FONTS.heavy,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
    color: colors.heading,
  },
  title: {
    fontFamily: FONTS.heavy,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
    color: colors.heading,
  },
  cardTitle: { fontFamily: FONTS.heavy, fontSize: 16, lineHeight: 22, color: colors.heading },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20, color: colors.heading },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: colors.heading },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, color: colors.body },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, color: colors.caption },
  small: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, color: colors.caption },
  label: {
    fontFamily: FONTS.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: colors.caption,
  },
}));
