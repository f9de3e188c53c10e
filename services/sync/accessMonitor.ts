import type { Role } from '@/types/primitives';
import type { Membership } from '@/types/school';

import { reportError } from '../errorReporting';
import type { AttachmentStorage } from './attachments/types';
import type { Drafts } from './drafts';

/** Removes the drafts and exported files that a change of membership makes inaccessible. */
export class AccessMonitor {
  /** Null without an active membership. */
  activeRole: Role | null = null;

  constructor(
    private readonly drafts: Drafts,
    private readonly attachmentStorage: AttachmentStorage,
  ) {}

  applyMembership(member: Membership | undefined): void {
    const previousRole = this.activeRole;
    this.activeRole = member?.status === 'active' ? member.role : null;
    if (previousRole && previousRole !== this.activeRole) {
      this.attachmentStorage.removeTemporaryFiles().catch(reportError);
    }
    this.drafts.removeInaccessibleDrafts(member).catch(reportError);
  }
}
