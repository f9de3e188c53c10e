import { uniq } from 'es-toolkit/array/uniq';
import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '@/constants/time';
import { formatCode, getInviteCodeState, normalizeCode } from '@/lib/codes';
import { translate } from '@/locales/translate';
import type { CallableInput, CallableOutput } from '@/types/callables';
import type { InviteCode } from '@/types/school';

import { ADMINS, type CallerScope, runAuthorized } from '../authorization';
import { findDocument, requireSchoolDocument } from '../database/reads';
import { setDocument, updateDocument } from '../database/writes';
import { generateCode } from '../generateCode';
import { type EmailContent, sendEmails, type SmtpSettings } from '../mailer';
import { RefusalError } from '../refusal';

export function createInviteCode(
  callerId: string,
  { role, validDays, maxUses }: CallableInput<'createInviteCode'>,
): Promise<CallableOutput<'createInviteCode'>> {
  return runAuthorized(callerId, ADMINS, async ({ transaction, schoolId }) => {
    let code = generateCode('invite');
    while (await findDocument(transaction, 'inviteCodes', code)) code = generateCode('invite');

    const createdAt = Date.now();
    setDocument(transaction, 'inviteCodes', code, {
      schoolId,
      code,
      role,
      maxUses,
      uses: 0,
      revoked: false,
      createdAt,
      expiresAt: createdAt + validDays * DAY_MS,
    });
    return { code };
  });
}

export function revokeInviteCode(
  callerId: string,
  { code }: CallableInput<'revokeInviteCode'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    const invite = await requireSchoolDocument(scope, 'inviteCodes', normalizeCode(code));
    updateDocument(scope.transaction, 'inviteCodes', invite, { revoked: true });
  });
}

export async function emailInviteCode(
  callerId: string,
  { code, recipients }: CallableInput<'emailInviteCode'>,
  smtp: SmtpSettings | undefined,
): Promise<void> {
  const content = await runAuthorized(callerId, ADMINS, async (scope) => {
    const invite = await requireSchoolDocument(scope, 'inviteCodes', normalizeCode(code));
    if (getInviteCodeState(invite, Date.now()) !== 'active') throw new RefusalError('codeExpired');
    return composeInvitation(scope, invite);
  });
  if (!smtp) throw new RefusalError('emailUnavailable');

  try {
    await sendEmails(smtp, uniq(recipients), content);
  } catch (error) {
    logger.error('Failed to send an invitation e-mail', error);
    throw new RefusalError('emailFailed');
  }
}

function composeInvitation({ caller, school }: CallerScope, invite: InviteCode): EmailContent {
  const expiry = new Date(invite.expiresAt).toLocaleString('en-US', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: school.timeZone,
  });
  return {
    subject: translate('messages.inviteEmail.subject', { schoolName: school.name }),
    text: translate('messages.inviteEmail.text', {
      senderName: caller.displayName,
      schoolName: school.name,
      role: translate(`messages.inviteEmail.roles.${invite.role}`),
      code: formatCode(invite.code),
      expiry,
    }),
  };
}
