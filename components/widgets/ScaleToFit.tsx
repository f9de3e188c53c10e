import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScaleToFitProps {
  minWidth: number;
  /** The unscaled height of `children`. */
  height: number;
  children: ReactNode;
}

/** In a container narrower than `minWidth`, lays `children` out at `minWidth` and scales them down. */
export function ScaleToFit({ minWidth, height, children }: ScaleToFitProps): ReactElement {
  const [scale, setScale] = useState(1);
  return (
    <View
      onLayout={({ nativeEvent }) => setScale(Math.min(1, nativeEvent.layout.width / minWidth))}
      style={[styles.container, { height: height * scale }]}
    >
      <View style={[styles.content, { minWidth, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  content: { transformOrigin: 'left top' },
});
