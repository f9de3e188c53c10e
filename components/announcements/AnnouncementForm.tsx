import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useAnnouncementActions } from '@/hooks/announcements/useAnnouncementActions';
import { useDraftForm } from '@/hooks/data/useDraftForm';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchool } from '@/hooks/session/useSession';
import {
  type AnnouncementFormValues,
  createAnnouncementSchema,
  getAnnouncementFormValues,
} from '@/lib/announcements/announcementForm';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { AnnouncementFields } from './AnnouncementFields';
import { AnnouncementPreview } from './AnnouncementPreview';

const MODES = ['write', 'preview'] as const;

const MODE_OPTIONS = MODES.map((mode) => ({
  value: mode,
  label: translate(`announcements.form.${mode}`),
}));

/** Composes a new announcement when `announcement` is null. */
export function AnnouncementForm({
  announcement,
}: {
  announcement: Announcement | null;
}): ReactElement {
  const isNew = announcement === null;
  const school = useSchool();
  const today = useSchoolDate();
  const { canWrite, readOnlyReason } = useWriteAccess(announcement ?? 'admin');
  const { postAnnouncement, updateAnnouncement } = useAnnouncementActions();
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');

  // A past date is valid in an edit, where it removes the announcement from Today at once.
  const minDate = isNew ? today : null;
  const schema = useMemo(() => createAnnouncementSchema(minDate), [minDate]);
  const { form, base, isDraftRestored, closeForm } = useDraftForm(
    schema,
    `announcement:${announcement?.id ?? 'new'}`,
    { values: getAnnouncementFormValues(announcement), base: announcement },
  );

  async function saveAndClose(values: AnnouncementFormValues): Promise<void> {
    const isSaved = await (base ? updateAnnouncement(base, values) : postAnnouncement(values));
    if (isSaved) closeForm();
  }

  const submitForm = form.handleSubmit(saveAndClose, () => setMode('write'));
  const readOnlyKey =
    readOnlyReason === 'expired' ? 'refusals.subscriptionExpired' : 'announcements.form.notAuthor';
  return (
    <Screen
      title={translate(isNew ? 'announcements.new' : 'announcements.edit')}
      subtitle={translate('announcements.form.audience', { schoolName: school.name })}
      headerContent={
        <SegmentedTabs
          variant="header"
          label={translate('announcements.form.mode')}
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      }
      footer={
        canWrite ? (
          <Button
            icon={isNew ? Send : undefined}
            label={translate(isNew ? 'announcements.form.post' : 'announcements.form.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        ) : (
          <ReadOnlyLine message={translate(readOnlyKey)} />
        )
      }
    >
      {isDraftRestored && <Banner message={translate('announcements.form.draftRestored')} />}
      {mode === 'write' ? (
        <AnnouncementFields form={form} isNew={isNew} minDate={minDate} />
      ) : (
        <AnnouncementPreview control={form.control} base={base} />
      )}
    </Screen>
  );
}
