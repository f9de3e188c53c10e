import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { Hatching } from '@/components/timetables/Hatching';
import { Icon } from '@/components/ui/Icon';
import { LIGHT_THEME } from '@/constants/theme';
import type { GridEntry } from '@/lib/export/gridDocument';

import { PageScaleContext, usePageStyles } from './pageStyles';
import { PageText } from './PageText';

interface PageEntryProps {
  entry: GridEntry;
  isCompact?: boolean;
}

const CLASH_ICON_SIZE = 13;

export function PageEntry({ entry, isCompact }: PageEntryProps): ReactElement {
  const styles = usePageStyles();
  const scale = useContext(PageScaleContext);
  const { title, detail, tone, marker } = entry;
  const { fill, accent } = LIGHT_THEME.tones[tone];
  const isAttended = marker !== 'shaded' && marker !== 'faint';
  const attendedVariant = isCompact ? 'compactLabel' : 'label';
  return (
    <View style={[styles.entry, { backgroundColor: fill }, marker && styles[marker]]}>
      {marker === 'shaded' && <Hatching />}
      {marker === 'special' && <View style={[styles.specialBar, { backgroundColor: accent }]} />}
      {marker === 'clash' && (
        <Icon icon={TriangleAlert} size={CLASH_ICON_SIZE * scale} color="clash" />
      )}
      <PageText variant={isAttended ? attendedVariant : 'detail'} text={title} isCentered />
      <PageText variant="detail" text={detail} isCentered />
    </View>
  );
}
