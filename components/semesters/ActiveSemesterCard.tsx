import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCalendar } from '@/hooks/schedule/useCalendar';

import { SemesterCard } from './SemesterCard';

export function ActiveSemesterCard(): ReactElement | null {
  const navigation = useNavigation();
  const { activeSemester } = useCalendar();
  if (!activeSemester) return null;
  return (
    <SemesterCard
      semester={activeSemester}
      onPress={() => navigation.navigate('SemesterCalendar', { semesterId: activeSemester.id })}
    />
  );
}
