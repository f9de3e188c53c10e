import { USERS } from './support/baseline';
import { seedDocument, seedFields, setUpDatabase } from './support/database';
import { deleteAs } from './support/requests';
import { SAMPLES } from './support/samples';

setUpDatabase();

const chunk = SAMPLES.attachmentChunk;

beforeEach(() => seedDocument(chunk));

describe('the author deletes a chunk', () => {
  test('after the subscription has expired', async () => {
    await seedFields('schools/school1', { subscriptionStatus: 'expired' });
    expect(await deleteAs(USERS.owner, chunk)).toBe('allowed');
  });

  test('after their removal from the school', async () => {
    await seedFields(`memberships/${USERS.owner}`, { status: 'removed' });
    expect(await deleteAs(USERS.owner, chunk)).toBe('allowed');
  });

  test.each([null, { id: 'attachment2' }])(
    'whose record has the attachment %j',
    async (attachment) => {
      await seedDocument({ ...SAMPLES.record, attachment });
      expect(await deleteAs(USERS.owner, chunk)).toBe('allowed');
    },
  );
});

test('the author cannot delete a chunk that its record references', async () => {
  await seedDocument({ ...SAMPLES.record, attachment: { id: chunk.attachmentId } });
  expect(await deleteAs(USERS.owner, chunk)).toBe('denied');
});

test.each([USERS.coTeacher, USERS.admin, USERS.signedOut])(
  '%s cannot delete a chunk',
  async (userId) => {
    expect(await deleteAs(userId, chunk)).toBe('denied');
  },
);
