import { runTransaction } from 'firebase/firestore/lite';

import { commitEdit } from '@/services/firebase/firestoreRequests';

jest.mock('firebase/firestore/lite', () => ({ runTransaction: jest.fn() }));

test.each([
  ['permission-denied', 'permission-denied', 'permissionDenied'],
  ['aborted', 'permission-denied', 'unreachable'],
  ['permission-denied', 'unavailable', 'unreachable'],
])(
  'attempts that fail with %s and %s give the reason %s',
  async (firstCode, secondCode, reason) => {
    runTransaction
      .mockRejectedValueOnce({ code: firstCode })
      .mockRejectedValueOnce({ code: secondCode });
    await expect(commitEdit({}, {})).rejects.toMatchObject({ reason });
  },
);
