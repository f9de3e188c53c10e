import { buildFormerMember, buildInviteCode, buildMembership } from '@/test/support/builders';
import { ADMINS, MEMBERS, USERS } from './support/baseline';
import { getStoredDocument, purgeDocument, seedDocument, setUpDatabase } from './support/database';
import { toTestDocument } from './support/documents';
import { deleteAs, getAs, listReaders, listWriters, saveAs } from './support/requests';

setUpDatabase();

describe.each([
  { collection: 'memberships', fields: buildMembership(), readers: MEMBERS },
  { collection: 'formerMembers', fields: buildFormerMember(), readers: MEMBERS },
  { collection: 'inviteCodes', fields: buildInviteCode(), readers: ADMINS },
  ...[
    'subscriptionCodes',
    'redeemAttempts',
    'deliveryClaims',
    'suspendedSlotStaff',
    'students/student1/notes',
  ].map((collection) => ({
    collection,
    fields: { id: USERS.owner, schoolId: 'school1' },
    readers: [],
  })),
])('$collection', ({ collection, fields, readers }) => {
  const document = toTestDocument(collection, fields);

  test('get', async () => {
    await seedDocument(document);
    expect(await listReaders((userId) => getAs(userId, document))).toEqual(readers);
  });

  test.each([
    ['creates', purgeDocument, saveAs],
    ['updates', seedDocument, saveAs],
    ['deletes', seedDocument, deleteAs],
  ])('no client %s a document', async (_, seedState, sendWrite) => {
    const writers = await listWriters(
      () => seedState(document),
      (userId) => sendWrite(userId, document),
    );
    expect(writers).toEqual([]);
  });
});

test('a removed member reads their own membership', async () => {
  const membership = getStoredDocument(`memberships/${USERS.removedMember}`)!;
  const readers = await listReaders((userId) => getAs(userId, membership));
  expect(readers).toEqual([...MEMBERS, USERS.removedMember]);
});
