import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { getSubjectTone } from '@/lib/subjectTone';
import type { GridCell } from '@/lib/timetables/gridCells';

import { CELL_RADIUS, GRID_MAX_FONT_SCALE } from './gridMetrics';
import { Hatching } from './Hatching';

interface WeekGridCellProps {
  /** Undefined renders an empty cell. */
  cell: GridCell | undefined;
  showsDetail?: boolean;
}

/** The appearance of one cell. Its parent supplies the size, the role and the accessible name. */
export function WeekGridCell({ cell, showsDetail }: WeekGridCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  if (!cell) return <View style={[styles.cell, styles.empty]} />;

  const toneName = getSubjectTone(cell.subject);
  const isFaint = cell.isFaint || cell.isUnattended;
  const isMuted = isFaint || cell.isHatched;
  // A single word is truncated, because wrapping would split it.
  const canWrap = !cell.hasClash && cell.subject.includes(' ');
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: tones[toneName].fill },
        isFaint && styles.faint,
        cell.isHatched && styles.hatched,
        cell.hasClash && styles.clash,
      ]}
    >
      {isFaint && <View style={[styles.tint, { backgroundColor: tones[toneName].fill }]} />}
      {cell.isHatched && <Hatching />}
      {cell.isSpecial && (
        <View style={[styles.specialBar, { backgroundColor: tones[toneName].accent }]} />
      )}
      {cell.hasClash && <Icon icon={TriangleAlert} size={12} color="clash" />}
      {cell.subject ? (
        <CellText
          text={cell.subject}
          isMuted={isMuted}
          isLarge={showsDetail && !cell.hasClash}
          lineCount={canWrap ? 2 : 1}
        />
      ) : null}
      {cell.secondSubject ? <CellText text={cell.secondSubject} isMuted={isMuted} /> : null}
      {showsDetail && cell.detail ? <CellText text={cell.detail} isMuted /> : null}
      {cell.hasStaff && (
        <View style={styles.staffIcon}>
          <Icon icon={UserRound} size={9} tone={toneName} />
        </View>
      )}
    </View>
  );
}

interface CellTextProps {
  text: string;
  isMuted?: boolean;
  isLarge?: boolean;
  lineCount?: number;
}

function CellText({ text, isMuted, isLarge, lineCount = 1 }: CellTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="small"
      color={isMuted ? 'body' : 'heading'}
      weight={isMuted ? 'regular' : 'semibold'}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={[styles.text, isLarge && styles.largeText]}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
  empty: { backgroundColor: colors.fill, opacity: 0.7 },
  faint: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  tint: { position: 'absolute', inset: 0, opacity: 0.3 },
  hatched: { backgroundColor: colors.fill },
  clash: { paddingVertical: 0, borderWidth: 2, borderStyle: 'solid', borderColor: colors.clash },
  specialBar: { position: 'absolute', bottom: 2, width: 16, height: 3, borderRadius: 2 },
  staffIcon: { position: 'absolute', top: 2, right: 2 },
  text: { maxWidth: '100%', lineHeight: 14, letterSpacing: -0.2, textAlign: 'center' },
  largeText: { paddingHorizontal: 3, fontSize: 14, lineHeight: 17 },
}));
