import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

export function BrandGradient(props: ViewProps): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={gradient}
      locations={[0, 0.58, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
    />
  );
}
