import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SIZES, SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useLessonLogEdits } from '@/hooks/lessons/useLessonLogEdits';
import { translate } from '@/locales/translate';
import type { LessonLog } from '@/types/teaching';

export function TaughtCard({ log }: { log: LessonLog }): ReactElement {
  const { canWrite } = useWriteAccess(log);
  const { updateLog } = useLessonLogEdits();
  return (
    <Card tone="success" gap={0} style={styles.card}>
      <Row gap={SPACING.small} style={styles.header}>
        <Icon icon={CircleCheck} tone="success" />
        <AppText variant="cardTitle" tone="success" flex>
          {translate('lessons.badge.taught')}
        </AppText>
        {canWrite && (
          <Button
            variant="text"
            label={translate('lessons.taught.unmark')}
            onPress={() => updateLog(log, { taught: false })}
            style={styles.button}
          />
        )}
      </Row>
      {log.reflection ? (
        <AppText selectable tone="success" style={styles.reflection}>
          {log.reflection}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny, paddingRight: SPACING.small },
  header: { minHeight: SIZES.touchTarget },
  button: { maxWidth: '60%' },
  reflection: { paddingRight: SPACING.small, paddingBottom: SPACING.gap },
});
