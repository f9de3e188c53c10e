import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { translate } from '@/locales/translate';

export function ExpiredBanner(): ReactElement {
  return <Banner tone="warning" icon={Lock} message={translate('sync.expired')} />;
}
