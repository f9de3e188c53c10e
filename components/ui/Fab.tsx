import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Button, type LabeledAction } from './Button';

/** Bottom padding that lets content scroll clear of the button. */
export const FAB_CLEARANCE = 92;

export function Fab({ label, onPress, icon = Plus }: LabeledAction): ReactElement {
  return <Button label={label} onPress={onPress} icon={icon} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.card,
    maxWidth: '85%',
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.pill,
  },
});
