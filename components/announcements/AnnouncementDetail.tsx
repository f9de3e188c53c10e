import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useReadReceipt } from '@/hooks/announcements/useReadReceipt';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { AnnouncementArticle } from './AnnouncementArticle';
import { AnnouncementMenu } from './AnnouncementMenu';
import { AuthorStatus } from './AuthorStatus';
import { ReadersCard } from './ReadersCard';

export function AnnouncementDetail({ announcement }: { announcement: Announcement }): ReactElement {
  const { userId, role } = useMember();
  const school = useSchool();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isAuthor = announcement.authorId === userId;
  useReadReceipt(announcement);

  return (
    <Screen
      title={translate('announcements.detailTitle')}
      subtitle={school.name}
      headerActions={[
        {
          icon: Ellipsis,
          label: translate('common.moreActions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      {isAuthor && announcement.emailStatus === 'failed' && (
        <Banner tone="error" message={translate('announcements.emailFailedMessage')} />
      )}
      <AnnouncementArticle announcement={announcement} />
      {isAuthor && <AuthorStatus announcement={announcement} />}
      {role === 'admin' && (
        <>
          <SectionLabel label={translate('announcements.readers.section')} />
          <ReadersCard announcement={announcement} />
        </>
      )}
      {isMenuOpen && (
        <AnnouncementMenu announcement={announcement} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
