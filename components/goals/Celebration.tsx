import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { FadeUp } from '@/components/ui/FadeUp';
import { IconBox } from '@/components/ui/IconBox';
import type { ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

const WIDTH = 220;
const HEIGHT = 100;

const CONFETTI: { x: number; y: number; length: number; angle: number; tone: ToneName }[] = [
  { x: 12, y: 46, length: 5, angle: 0, tone: 'sky' },
  { x: 28, y: 16, length: 13, angle: 35, tone: 'pink' },
  { x: 30, y: 80, length: 12, angle: -30, tone: 'brand' },
  { x: 44, y: 48, length: 13, angle: 5, tone: 'orange' },
  { x: 62, y: 10, length: 5, angle: 0, tone: 'teal' },
  { x: 58, y: 88, length: 5, angle: 0, tone: 'fuchsia' },
  { x: 152, y: 16, length: 12, angle: -50, tone: 'brand' },
  { x: 156, y: 84, length: 5, angle: 0, tone: 'orange' },
  { x: 164, y: 48, length: 13, angle: -8, tone: 'fuchsia' },
  { x: 186, y: 20, length: 5, angle: 0, tone: 'pink' },
  { x: 182, y: 72, length: 12, angle: 30, tone: 'teal' },
  { x: 203, y: 44, length: 5, angle: 0, tone: 'sky' },
];

export function Celebration(): ReactElement {
  const { tones } = useTheme();
  return (
    <FadeUp style={styles.container}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {CONFETTI.map(({ x, y, length, angle, tone }) => (
          <Rect
            key={x}
            x={x}
            y={y}
            width={length}
            height={5}
            rx={2.5}
            fill={tones[tone].accent}
            transform={`rotate(${angle} ${x} ${y})`}
          />
        ))}
      </Svg>
      <IconBox icon={Trophy} tone="success" size={72} />
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  container: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
