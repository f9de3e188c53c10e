import type { ReactElement } from 'react';

import { getInitials } from '@/lib/format/names';
import { getSubjectTone } from '@/lib/subjectTone';

import { IconBox } from './IconBox';

/** Initials on a tone that is hashed from `name`, like a subject's. */
export function Avatar({ name, size }: { name: string; size?: number }): ReactElement {
  return <IconBox text={getInitials(name)} tone={getSubjectTone(name)} size={size} />;
}
