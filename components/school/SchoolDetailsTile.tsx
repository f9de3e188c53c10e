import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { translate } from '@/locales/translate';

export function SchoolDetailsTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <Tile
      icon={Globe}
      tone="teal"
      title={translate('semesters.schoolDetails.title')}
      subtitle={translate('semesters.schoolDetails.tileHint')}
      onPress={() => navigation.navigate('SchoolDetails')}
    />
  );
}
