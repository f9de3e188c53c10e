import type { ReactElement } from 'react';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { AppText } from '@/components/ui/AppText';
import { translate } from '@/locales/translate';

export function MissingSettingsScreen({
  settingNames,
}: {
  settingNames: readonly string[];
}): ReactElement {
  return (
    <BrandScreen title={translate('navigation.missingSettingsTitle')}>
      <AppText>{translate('navigation.missingSettingsMessage')}</AppText>
      {settingNames.map((name) => (
        <AppText key={name} variant="strong" selectable>
          {name}
        </AppText>
      ))}
    </BrandScreen>
  );
}
