import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { translate } from '@/locales/translate';

const STEP_NUMBERS = [1, 2, 3] as const;

export function AddWidgetSteps({ platform }: { platform: 'ios' | 'android' }): ReactElement {
  return (
    <>
      <SectionLabel label={translate(`widgets.steps.${platform}.title`)} />
      <Card>
        {STEP_NUMBERS.map((stepNumber) => (
          <Row key={stepNumber}>
            <IconBox text={String(stepNumber)} size={30} />
            <AppText flex>{translate(`widgets.steps.${platform}.${stepNumber}`)}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
