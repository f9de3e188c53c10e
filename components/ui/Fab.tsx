import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Button, type LabeledAction } from './Button';
import { type ScreenLayoutOptions, useColumnStyle } from './screenLayout';

type FabProps = LabeledAction & Pick<ScreenLayoutOptions, 'wide'>;

/** A floating action button, aligned with the right edge of the content column. */
export function Fab({ label, onPress, icon = Plus, wide }: FabProps): ReactElement {
  const columnStyle = useColumnStyle({ wide });
  return (
    <View style={[columnStyle, styles.container]}>
      <Button label={label} onPress={onPress} icon={icon} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: SPACING.card,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: { maxWidth: '100%', paddingHorizontal: SPACING.gutter, borderRadius: RADII.pill },
});
