import type { ReactElement } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { HIGHEST_LEVEL } from '@/constants/enums';
import type { Level } from '@/types/primitives';

export function LevelBox({ level }: { level: Level }): ReactElement {
  return <IconBox text={String(level)} tone={level === HIGHEST_LEVEL ? 'success' : 'brand'} />;
}
