import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { createBackend } from '@/backend/src/createBackend';
import { generateCode } from '@/backend/src/generateCode';
import { LIMITS } from '@/constants/limits';
import { formatCode, normalizeCode } from '@/lib/codes';

import {
  firestore,
  getOutcome,
  mintCode,
  readDocument,
  redeemCode,
  signIn,
} from './support/backend';
import { createSchool } from './support/school';

async function countOutcomes(calls) {
  return countBy(await Promise.all(calls.map(getOutcome)), (outcome) => outcome);
}

/** Spreads the users over two backend instances, whose transactions race each other. */
function redeemSimultaneously(code, userCount) {
  const backends = [createBackend({}), createBackend({})];
  return countOutcomes(
    range(userCount).map((index) => redeemCode(signIn(), code, backends[index % backends.length])),
  );
}

function storeFailures({ userId }, time) {
  const failureTimes = Array(LIMITS.failedRedeemCount).fill(time);
  return firestore.collection('redeemAttempts').doc(userId).set({ failureTimes });
}

describe('a subscription code', () => {
  test('creates a school with the caller as its administrator', async () => {
    const user = signIn();
    const code = await mintCode({ schoolName: 'Cedar Hill', seatLimit: 12 });

    const { schoolId } = await redeemCode(user, code);

    expect(await readDocument('schools', schoolId)).toMatchObject({
      name: 'Cedar Hill',
      timeZone: 'Asia/Seoul',
      subscriptionCode: code.slice(-4),
      subscriptionStatus: 'active',
      seatLimit: 12,
      seatCount: 1,
      version: 1,
      deleted: false,
    });
    expect(await readDocument('memberships', user.userId)).toMatchObject({
      schoolId,
      role: 'admin',
      status: 'active',
    });
  });

  test('is not stored in plain text', async () => {
    const code = await mintCode();
    const { schoolId } = await redeemCode(signIn(), code);

    const { docs } = await firestore
      .collection('subscriptionCodes')
      .where('schoolId', '==', schoolId)
      .get();

    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toContain(normalizeCode(code));
  });

  test('returns the same school when its user repeats the call', async () => {
    const user = signIn();
    const code = await mintCode();
    const firstResult = await redeemCode(user, code);
    expect(await redeemCode(user, code)).toEqual(firstResult);
  });

  test('admits one of two simultaneous users', async () => {
    const code = await mintCode();
    expect(await redeemSimultaneously(code, 2)).toEqual({ accepted: 1, codeExpired: 1 });
  });

  test('is refused after its end date', async () => {
    const code = await mintCode({ endsAt: Date.now() - 1 });
    expect(await getOutcome(redeemCode(signIn(), code))).toBe('codeExpired');
  });
});

describe('an invitation code', () => {
  test('creates a membership with its role', async () => {
    const { schoolId, addInvite } = await createSchool();
    const user = signIn();

    expect(await redeemCode(user, await addInvite({ role: 'staff' }))).toEqual({
      schoolId,
      role: 'staff',
    });
    expect(await readDocument('memberships', user.userId)).toMatchObject({
      schoolId,
      displayName: 'Noor Haddad',
      role: 'staff',
      status: 'active',
      staffId: null,
    });
  });

  test('is accepted in lower case with separators', async () => {
    const code = await (await createSchool()).addInvite();
    const typedCode = ` ${formatCode(code).toLowerCase()} `;
    expect(await getOutcome(redeemCode(signIn(), typedCode))).toBe('accepted');
  });

  test('consumes one use and one seat when redeemed twice', async () => {
    const { schoolId, addInvite } = await createSchool();
    const code = await addInvite({ maxUses: 1 });
    const user = signIn();

    await redeemCode(user, code);
    await redeemCode(user, code);

    expect(await readDocument('inviteCodes', code)).toMatchObject({ uses: 1 });
    expect(await readDocument('schools', schoolId)).toMatchObject({ seatCount: 3 });
  });

  test('does not change the role of an existing member', async () => {
    const { signInAs, addInvite } = await createSchool();
    const result = await redeemCode(await signInAs('staff'), await addInvite({ role: 'teacher' }));
    expect(result.role).toBe('staff');
  });

  test.each([
    ['past its expiry', { expiresAt: Date.now() - 1 }],
    ['revoked', { revoked: true }],
    ['used up', { maxUses: 2, uses: 2 }],
  ])('says "Code expired" when %s', async (_state, fields) => {
    const code = await (await createSchool()).addInvite(fields);
    const user = signIn();

    await expect(redeemCode(user, code)).rejects.toThrow('Code expired');
    expect(await readDocument('memberships', user.userId)).toBeUndefined();
  });

  test('says "Seat limit reached" in a full school', async () => {
    const code = await (await createSchool({ seatLimit: 2 })).addInvite();
    await expect(redeemCode(signIn(), code)).rejects.toThrow('Seat limit reached');
  });

  test('is refused when the subscription has expired', async () => {
    const code = await (await createSchool({ subscriptionStatus: 'expired' })).addInvite();
    expect(await getOutcome(redeemCode(signIn(), code))).toBe('subscriptionExpired');
  });

  test('is refused for a member of another school', async () => {
    const code = await (await createSchool()).addInvite();
    const { teacher } = await createSchool();
    expect(await getOutcome(redeemCode(teacher, code))).toBe('alreadyMember');
  });

  test('admits exactly five of thirty simultaneous users to five seats', async () => {
    const { schoolId, addInvite } = await createSchool({ seatCount: 2, seatLimit: 7 });
    const code = await addInvite({ maxUses: 100 });

    const outcomes = await redeemSimultaneously(code, 30);

    expect(outcomes).toEqual({ accepted: 5, seatLimitReached: 25 });
    expect(await readDocument('schools', schoolId)).toMatchObject({ seatCount: 7 });
    expect(await readDocument('inviteCodes', code)).toMatchObject({ uses: 5 });
  });
});

describe('a removed member', () => {
  async function createSchoolWithRemovedTeacher() {
    const school = await createSchool();
    await school.admin.call('removeMember', { userId: school.teacher.userId, successorId: null });
    return school;
  }

  test('cannot return on a code issued before the removal', async () => {
    const createdAt = Date.now();
    const { teacher, addInvite } = await createSchoolWithRemovedTeacher();
    expect(await getOutcome(redeemCode(teacher, await addInvite({ createdAt })))).toBe(
      'codeExpired',
    );
  });

  test('returns on a later code and stops being a former member', async () => {
    const { schoolId, teacher, addInvite } = await createSchoolWithRemovedTeacher();

    await redeemCode(teacher, await addInvite({ createdAt: Date.now() + 1 }));

    expect(await readDocument('formerMembers', `${schoolId}_${teacher.userId}`)).toMatchObject({
      deleted: true,
    });
  });
});

describe('a wrong code', () => {
  test.each([generateCode('invite'), generateCode('subscription'), 'ABC', 'a/b/c/de', '---'])(
    'says "Code not found" (case %#)',
    async (code) => {
      await expect(redeemCode(signIn(), code)).rejects.toThrow('Code not found');
    },
  );

  test('is limited under simultaneous guesses', async () => {
    const user = signIn();
    const guessCode = () => redeemCode(user, generateCode('invite'));
    for (let count = 0; count < LIMITS.failedRedeemCount - 2; count++)
      await getOutcome(guessCode());

    expect(await countOutcomes(range(4).map(guessCode))).toEqual({
      codeNotFound: 2,
      tooManyAttempts: 2,
    });
  });

  test('counts toward one limit for joining and renewal', async () => {
    const { admin } = await createSchool();
    for (let count = 0; count < LIMITS.failedRedeemCount; count++) {
      await getOutcome(admin.call('renewSubscription', { code: generateCode('subscription') }));
    }
    expect(await getOutcome(redeemCode(admin, await mintCode()))).toBe('tooManyAttempts');
  });

  test('blocks a valid code once the limit is reached', async () => {
    const { admin } = await createSchool();
    await storeFailures(admin, Date.now());
    const call = admin.call('renewSubscription', { code: await mintCode() });
    expect(await getOutcome(call)).toBe('tooManyAttempts');
  });

  test('stops counting after the window', async () => {
    const user = signIn();
    await storeFailures(user, Date.now() - LIMITS.failedRedeemWindowMinutes * 60_000);
    expect(await getOutcome(redeemCode(user, await mintCode()))).toBe('accepted');
  });
});
