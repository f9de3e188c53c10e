import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { createDateSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { Fields } from '@/types/collections';
import type { EpochMillis, IsoDate } from '@/types/primitives';
import type { Announcement } from '@/types/school';

const FORM_FIELDS = ['title', 'body', 'notify', 'sendEmail', 'pinned', 'visibleUntil'] as const;

export type AnnouncementFormValues = Pick<Announcement, (typeof FORM_FIELDS)[number]>;

const DEFAULT_VALUES: AnnouncementFormValues = {
  title: '',
  body: '',
  notify: true,
  sendEmail: false,
  pinned: false,
  visibleUntil: null,
};

export function getAnnouncementFormValues(
  announcement: Announcement | null,
): AnnouncementFormValues {
  return announcement ? pick(announcement, FORM_FIELDS) : DEFAULT_VALUES;
}

/** `minDate` is the earliest valid `visibleUntil`; null accepts any date. */
export function createAnnouncementSchema(
  minDate: IsoDate | null,
): v.GenericSchema<AnnouncementFormValues> {
  return v.object({
    title: createRequiredTextSchema(
      LIMITS.shortTextLength,
      translate('announcements.form.titleRequired'),
    ),
    body: createRequiredTextSchema(
      LIMITS.longTextLength,
      translate('announcements.form.bodyRequired'),
    ),
    notify: v.boolean(),
    sendEmail: v.boolean(),
    pinned: v.boolean(),
    visibleUntil: v.nullable(
      v.pipe(
        createDateSchema(),
        v.check(
          (date) => minDate === null || date >= minDate,
          translate('announcements.form.visibleUntilPast'),
        ),
      ),
    ),
  });
}

/** Returns the fields that an edit of `base` writes. Only a new title or body sets `editedAt`. */
export function getEditedFields(
  base: Announcement,
  { title, body, pinned, visibleUntil }: AnnouncementFormValues,
  now: EpochMillis,
): Partial<Fields<'announcements'>> {
  const isTextChanged = title !== base.title || body !== base.body;
  return { title, body, pinned, visibleUntil, editedAt: isTextChanged ? now : base.editedAt };
}
