import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Linking } from 'react-native';

import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { AnnouncementMenu } from '@/components/announcements/AnnouncementMenu';
import { DeliveryFields } from '@/components/announcements/DeliveryFields';
import { LinkedText } from '@/components/announcements/LinkedText';
import { getAnnouncementFormValues } from '@/lib/announcements/announcementForm';
import { buildAnnouncement, buildMembership, buildSchool } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';

const mockSaveEdit = jest.fn();
const mockGetServerFeatures = jest.fn(async () => ({ output: { hasEmail: false } }));

jest.mock('@/hooks/data/useEdits', () => ({ useEdits: () => ({ saveEdit: mockSaveEdit }) }));
jest.mock('@/hooks/data/useCallable', () => ({
  useCallable: () => ({ call: mockGetServerFeatures }),
}));

const ownAnnouncement = buildAnnouncement({
  authorId: 'teacher1',
  sendEmail: true,
  emailStatus: 'failed',
});
const otherAnnouncement = { ...ownAnnouncement, authorId: 'admin2' };

function DeliveryForm() {
  const { control } = useForm({ defaultValues: getAnnouncementFormValues(null) });
  return <DeliveryFields control={control} />;
}

beforeEach(() => {
  startMemberSession({
    schools: [buildSchool({ subscriptionEndsAt: Date.parse('2100-01-01') })],
    memberships: [
      buildMembership({ role: 'admin' }),
      buildMembership({ id: 'admin2', userId: 'admin2', role: 'admin' }),
    ],
  });
});

test('pressing a link opens its URL', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithUi(<LinkedText text="See https://example.org/drill." />);
  fireEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith('https://example.org/drill');
});

test('the e-mail option is absent when the server has no SMTP settings', async () => {
  renderWithUi(<DeliveryForm />);
  await act(mockGetServerFeatures);
  expect(screen.getByText('Notify all')).toBeOnTheScreen();
  expect(screen.queryByText('Also send by e-mail')).toBeNull();
});

test('a failed e-mail is shown to the author', () => {
  renderWithUi(<AnnouncementCard announcement={ownAnnouncement} isUnread={false} />);
  expect(screen.getByText('E-mail not sent')).toBeOnTheScreen();
});

test('a failed e-mail is hidden from other members', () => {
  renderWithUi(<AnnouncementCard announcement={otherAnnouncement} isUnread={false} />);
  expect(screen.queryByText('E-mail not sent')).toBeNull();
});

test('pinning writes only the pinned field', () => {
  renderWithUi(<AnnouncementMenu announcement={ownAnnouncement} onClose={jest.fn()} />);
  fireEvent.press(screen.getByText('Pin to the top'));
  expect(mockSaveEdit.mock.lastCall[0].change.fields).toEqual({ pinned: true });
});

test("a serving administrator's announcement can only be copied by another", () => {
  renderWithUi(<AnnouncementMenu announcement={otherAnnouncement} onClose={jest.fn()} />);
  expect(screen.getByText('Copy text')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Edit|Pin|Withdraw/)).toEqual([]);
});
