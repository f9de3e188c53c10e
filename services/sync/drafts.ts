import * as v from 'valibot';

import type { Role } from '@/types/primitives';
import type { Membership } from '@/types/school';

import { DurableSection, type DurableStorage } from './durableSection';
import type { RefusedEdits } from './queue/refusedEdits';

interface Draft {
  id: string;
  schoolId: string;
  role: Role;
  value: unknown;
}

const draftSchema = v.object({ id: v.string(), schoolId: v.string(), role: v.string() });

const ROLE_RANKS: Record<Role, number> = { staff: 0, teacher: 1, admin: 2 };

/** Unsaved form contents that survive a restart. */
export class Drafts {
  private readonly drafts = new Map<string, Draft>();
  private readonly section: DurableSection<Draft>;

  constructor(
    storage: DurableStorage,
    private readonly refusedEdits: RefusedEdits,
    private readonly onChange: () => void,
  ) {
    this.section = new DurableSection(storage, 'draft', draftSchema);
  }

  async loadDrafts(): Promise<void> {
    const { values, damagedTexts } = await this.section.readValues();
    for (const draft of values) this.drafts.set(draft.id, draft);
    await this.refusedEdits.addDamagedEntries(damagedTexts);
    await this.section.removeValues([...damagedTexts.keys()]);
  }

  getDraft(id: string): unknown {
    return this.drafts.get(id)?.value;
  }

  listValues(): unknown[] {
    return [...this.drafts.values()].map(({ value }) => value);
  }

  /** Reads storage, so the count includes the drafts of other tabs. */
  async countStoredDrafts(): Promise<number> {
    const { values } = await this.section.readValues();
    return values.length;
  }

  saveDraft(id: string, value: unknown, { schoolId, role }: Membership): Promise<void> {
    const draft = { id, schoolId, role, value };
    this.drafts.set(id, draft);
    this.onChange();
    return this.section.writeValue(draft);
  }

  removeDraft(id: string): Promise<void> {
    this.drafts.delete(id);
    this.onChange();
    return this.section.removeValues([id]);
  }

  /** Erases drafts of a school that the user left. After a demotion their text goes to "Not saved". */
  async removeInaccessibleDrafts(member: Membership | undefined): Promise<void> {
    for (const { id, schoolId, role, value } of this.drafts.values()) {
      if (member?.status !== 'active' || member.schoolId !== schoolId) {
        await this.removeDraft(id);
      } else if (ROLE_RANKS[member.role] < ROLE_RANKS[role]) {
        this.drafts.delete(id);
        await this.refusedEdits.addInterruptedForm(id, value);
        await this.removeDraft(id);
      }
    }
  }
}
