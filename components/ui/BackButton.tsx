import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';

import { translate } from '@/locales/translate';

import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const navigation = useNavigation();

  function navigateBack(): void {
    // A screen opened from a link has no history.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Tabs'));
  }

  return (
    <IconButton
      variant="header"
      icon={ArrowLeft}
      label={translate('common.back')}
      onPress={onPress ?? navigateBack}
    />
  );
}
