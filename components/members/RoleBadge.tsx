import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ToneName } from '@/constants/theme';
import { translate } from '@/locales/translate';
import type { Role } from '@/types/primitives';

const ROLE_TONES: Record<Role, ToneName> = { admin: 'brand', teacher: 'sky', staff: 'teal' };

export function RoleBadge({ memberRole }: { memberRole: Role }): ReactElement {
  return <Badge tone={ROLE_TONES[memberRole]} label={translate(`school.roles.${memberRole}`)} />;
}
