import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WEEKDAYS } from '@/constants/enums';
import type { Theme } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useTheme } from '@/hooks/ui/useTheme';
import { getSubjectTone } from '@/lib/subjectTone';
import { getCellKey } from '@/lib/timetables/cellPosition';
import type { GridCell } from '@/lib/timetables/gridCells';

interface WeekThumbnailProps {
  periods: readonly { number: number }[];
  cells: readonly GridCell[];
}

const WIDTH = 65;
const HEIGHT = 57;
const NARROW_WIDTH = 44;
const GAP = 1.5;
const RADIUS = 2;
const OWN_ALPHA_HEX = '99';
const FAINT_ALPHA_HEX = '40';

function getCellColor(cell: GridCell | undefined, { colors, tones }: Theme): string {
  if (!cell) return colors.fill;
  if (cell.hasClash) return colors.clash;
  return (
    tones[getSubjectTone(cell.subject)].accent + (cell.isFaint ? FAINT_ALPHA_HEX : OWN_ALPHA_HEX)
  );
}

function buildRoundedRectangle(left: number, top: number, width: number, height: number): string {
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `M${left + RADIUS} ${top}`,
    `H${left + width - RADIUS} ${arc} ${RADIUS} ${RADIUS}`,
    `V${top + height - RADIUS} ${arc} ${-RADIUS} ${RADIUS}`,
    `H${left + RADIUS} ${arc} ${-RADIUS} ${-RADIUS}`,
    `V${top + RADIUS} ${arc} ${RADIUS} ${-RADIUS}Z`,
  ].join('');
}

/** Draws one path per color, so that a list of thumbnails stays cheap. */
export function WeekThumbnail({ periods, cells }: WeekThumbnailProps): ReactElement {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const cellsByKey = keyBy(cells, getCellKey);
  const columnWidth = WIDTH / WEEKDAYS.length;
  const rowHeight = HEIGHT / periods.length;
  const width = columnWidth - GAP;
  const height = rowHeight - GAP;
  const rectangles = periods.flatMap(({ number }, rowIndex) =>
    WEEKDAYS.map((weekday, columnIndex) => ({
      color: getCellColor(cellsByKey[getCellKey({ weekday, period: number })], theme),
      path: buildRoundedRectangle(columnIndex * columnWidth, rowIndex * rowHeight, width, height),
    })),
  );

  return (
    <View aria-hidden>
      <Svg
        width={isNarrow ? NARROW_WIDTH : WIDTH}
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        {Object.entries(groupBy(rectangles, ({ color }) => color)).map(([color, group]) => (
          <Path key={color} d={group.map(({ path }) => path).join('')} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
