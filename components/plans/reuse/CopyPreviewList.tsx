import { partition } from 'es-toolkit/array/partition';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import type { CopyPreview } from '@/lib/plans/planCopies';
import { getSubjectTone } from '@/lib/subjectTone';
import { translate } from '@/locales/translate';

interface CopyPreviewListProps {
  previews: readonly CopyPreview[];
}

export function CopyPreviewList({ previews }: CopyPreviewListProps): ReactElement {
  const [included, skipped] = partition(previews, ({ skipReason }) => skipReason === null);
  return (
    <>
      <PreviewSection name="included" previews={included} />
      <PreviewSection name="skipped" previews={skipped} />
    </>
  );
}

function PreviewSection({
  name,
  previews,
}: CopyPreviewListProps & { name: 'included' | 'skipped' }): ReactElement | null {
  if (previews.length === 0) return null;
  return (
    // The rows have no controls, so the section takes focus to allow keyboard scrolling.
    <View tabIndex={0}>
      <SectionLabel label={translate(`plans.copy.${name}`, { planCount: previews.length })} />
      {previews.map(({ source, target, skipReason }) => (
        <ListRow
          key={`${source.id}/${target.date}`}
          title={source.subject}
          subtitle={formatLessonPosition(target)}
          leading={
            <IconBox
              icon={NotebookPen}
              size={36}
              tone={skipReason ? 'neutral' : getSubjectTone(target.subject)}
            />
          }
          trailing={
            skipReason && <Badge label={translate(`plans.copy.skipReasons.${skipReason}`)} />
          }
        />
      ))}
    </View>
  );
}
