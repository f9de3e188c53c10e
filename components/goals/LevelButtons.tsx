import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { LEVELS } from '@/constants/enums';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatLevel } from '@/lib/goals/levels';
import type { Level } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

interface LevelButtonsProps {
  goal: Pick<Goal, 'text' | 'levelLabels'>;
  value: Level | null;
  /** Drawn with an outline. */
  previousLevel: Level | null;
  onChange: (level: Level) => void;
  /** The group's accessible name. Defaults to the goal's text. */
  label?: string;
}

export function LevelButtons({
  goal,
  value,
  previousLevel,
  onChange,
  label = goal.text,
}: LevelButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={6}>
      {LEVELS.map((level) => (
        <Touchable
          key={level}
          role="radio"
          aria-label={formatLevel(goal, level)}
          aria-checked={level === value}
          onPress={() => onChange(level)}
          style={[
            styles.button,
            level === previousLevel && styles.previous,
            level === value && styles.selected,
          ]}
        >
          <AppText variant="cardTitle" color={level === value ? 'onPrimary' : 'body'}>
            {level}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  previous: { borderColor: colors.primaryOutline },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
