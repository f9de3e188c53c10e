import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';
import { getPercent, type ProgressProps } from './ProgressBar';

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Replaces the percentage in the center. */
  text?: string;
}

const DEFAULT_SIZE = 76;

export function ProgressRing({
  fraction,
  label,
  tone = 'brand',
  size = DEFAULT_SIZE,
  text,
}: ProgressRingProps): ReactElement {
  const { fill, accent } = useTheme().tones[tone];
  const percent = getPercent(fraction);
  const strokeWidth = size / 9;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={fill} />
        {percent > 0 && (
          <Circle
            {...circleProps}
            stroke={accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText
        variant={size < DEFAULT_SIZE ? 'small' : 'cardTitle'}
        weight="heavy"
        color="heading"
        maxFontSizeMultiplier={1.1}
      >
        {text ?? `${percent}%`}
      </AppText>
    </Column>
  );
}
