import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';

import { PlanReadOnlyLine } from '@/components/plans/PlanReadOnlyLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import { PLAN_SECTION_NAMES } from '@/lib/plans/planContent';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

const SECTION_APPEARANCES = {
  activities: { icon: ListChecks, tone: 'orange' },
  materials: { icon: Shapes, tone: 'sky' },
  evaluation: { icon: ClipboardCheck, tone: 'green' },
} as const;

export function PlanSection({ plan }: { plan: LessonPlan }): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess(plan);
  const getMemberName = useMemberName();
  const isOwnPlan = useMember().userId === plan.authorId;
  const sectionNames = PLAN_SECTION_NAMES.filter((name) => plan[name] !== '');
  const editAction = {
    label: translate('common.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('PlanEditor', { planId: plan.id }),
  };
  return (
    <>
      <SectionLabel
        label={
          isOwnPlan
            ? translate('lessons.plan.title')
            : translate('lessons.plan.titleByAuthor', { name: getMemberName(plan.authorId) })
        }
        action={canWrite ? editAction : undefined}
      />
      {!isOwnPlan && <PlanReadOnlyLine plan={plan} />}
      {sectionNames.length === 0 && <AppText>{translate('lessons.plan.empty')}</AppText>}
      {sectionNames.map((name) => (
        <Card key={name}>
          <Row align="flex-start">
            <IconBox {...SECTION_APPEARANCES[name]} />
            <Column flex gap={2}>
              <AppText variant="cardTitle">{translate(`plans.sections.${name}`)}</AppText>
              <AppText selectable>{plan[name]}</AppText>
            </Column>
          </Row>
        </Card>
      ))}
    </>
  );
}
