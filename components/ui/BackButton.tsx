import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/ui/useGoBack';
import { translate } from '@/locales/translate';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const goBack = useGoBack();
  return (
    <IconButton
      variant="header"
      icon={ArrowLeft}
      label={translate('common.back')}
      onPress={goBack}
    />
  );
}
