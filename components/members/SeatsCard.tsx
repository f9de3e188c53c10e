import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSchool } from '@/hooks/session/useSession';
import { countFreeSeats } from '@/lib/members/subscription';
import { translate } from '@/locales/translate';

export function SeatsCard(): ReactElement {
  const school = useSchool();
  const { seatCount, seatLimit } = school;
  const freeSeatCount = countFreeSeats(school);
  const summary = translate('members.seats.used', { seatCount, seatLimit });
  return (
    <Card gap={10}>
      <Column gap={0}>
        <Row>
          <AppText flex variant="cardTitle">
            {summary}
          </AppText>
          {freeSeatCount > 0 ? (
            <Badge tone="brand" label={translate('members.seats.free', { count: freeSeatCount })} />
          ) : (
            <Badge tone="warning" label={translate('members.seats.full')} />
          )}
        </Row>
        <AppText variant="caption">
          {translate(freeSeatCount > 0 ? 'members.seats.hint' : 'members.seats.fullHint')}
        </AppText>
      </Column>
      <ProgressBar fraction={seatCount / seatLimit} label={summary} />
    </Card>
  );
}
