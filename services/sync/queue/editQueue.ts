import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { xorBy } from 'es-toolkit/array/xorBy';
import * as v from 'valibot';

import { createSerialRunner } from '@/lib/serialRunner';

import { findRecordToUpload } from '../attachments/references';
import { DurableSection, type DurableStorage } from '../durableSection';
import { COLLECTION_NAMES } from '../tables';
import type { Edit, RefusedEdit } from '../types';
import type { Conflict } from './conflicts';
import type { RefusedEdits } from './refusedEdits';
import { extractTypedText } from './typedText';
import { getAddressKey, getChangedFields, listWrites } from './writes';

const documentSchema = v.object({ id: v.string(), deleted: v.boolean() });
const writeSchema = v.object({
  collection: v.picklist(COLLECTION_NAMES),
  id: v.string(),
  before: v.nullable(documentSchema),
  after: documentSchema,
});
const editSchema = v.object({
  id: v.string(),
  sequence: v.number(),
  summary: v.string(),
  root: writeSchema,
  children: v.array(writeSchema),
});

function hasSameRoot(edit: Edit, other: Edit): boolean {
  return getAddressKey(edit.root) === getAddressKey(other.root);
}

/** True when `call` unassigns the student whose profile or timetable `root` writes. */
function unassignsStudentOf({ call }: Edit, { root }: Edit): boolean {
  const studentId = root.collection === 'timetables' ? root.after.ownerId : root.id;
  return call !== null && call.input.removedStudentIds.some((id) => id === studentId);
}

/** The pending edits, in order. Each has its own storage key, so two tabs cannot overwrite one. */
export class EditQueue {
  edits: readonly Edit[] = [];
  /** Not persisted: after a restart the edits are sent again and compared with fresh documents. */
  conflicts: readonly Conflict[] = [];
  private readonly section: DurableSection<Edit>;
  private readonly unstoredIds = new Set<string>();
  private readonly runSerially = createSerialRunner();

  constructor(
    storage: DurableStorage,
    private readonly refusedEdits: RefusedEdits,
    private readonly onChange: (changedEdits: Edit[]) => void,
  ) {
    this.section = new DurableSection(storage, 'edit', editSchema);
  }

  /** Increases even when the device's clock is set back. */
  getNextSequence(): number {
    return Math.max(Date.now(), (this.edits.at(-1)?.sequence ?? 0) + 1);
  }

  /** Returns the first edit whose document has no conflict or postponed call, once it is stored. */
  getNextEdit(postponedCalls: readonly Edit[]): Edit | undefined {
    const blockedEdits = [...this.conflicts.map((conflict) => conflict.edit), ...postponedCalls];
    const edit = this.edits.find(
      (candidate) => !blockedEdits.some((blockedEdit) => hasSameRoot(blockedEdit, candidate)),
    );
    if (!edit || this.unstoredIds.has(edit.id)) return undefined;
    // A staff member must not receive a change that was made after their unassignment.
    return postponedCalls.some((call) => unassignsStudentOf(call, edit)) ? undefined : edit;
  }

  /** Returns `edit` and the later edits whose base version depends on it. */
  getEditChain(edit: Edit): Edit[] {
    return this.edits.filter(
      (other) => other.id === edit.id || (!other.call && hasSameRoot(edit, other)),
    );
  }

  /** Reads the stored queue, at start-up and after another tab changes it. */
  loadEdits(): Promise<void> {
    return this.runSerially(async () => {
      const { values, damagedTexts } = await this.section.readValues();
      this.setEdits([...this.edits.filter(({ id }) => this.unstoredIds.has(id)), ...values]);
      await this.refusedEdits.addDamagedEntries(damagedTexts);
      await this.section.removeValues([...damagedTexts.keys()]);
    });
  }

  /** Shows `edits` at once. If one cannot be stored, withdraws them all and rejects. */
  async addEdits(edits: Edit[]): Promise<void> {
    const ids = edits.map(({ id }) => id);
    ids.forEach((id) => this.unstoredIds.add(id));
    this.setEdits([...this.edits, ...edits]);
    try {
      await this.runSerially(async () => {
        for (const edit of edits) await this.section.writeValue(edit);
      });
    } catch (error) {
      await this.removeEdits(ids);
      throw error;
    } finally {
      ids.forEach((id) => this.unstoredIds.delete(id));
    }
  }

  /** `replacement` is stored before the removal, so an interruption loses neither. */
  removeEdits(ids: readonly string[], replacement: Edit | null = null): Promise<void> {
    return this.runSerially(async () => {
      // A double tap must not store a second replacement.
      if (!this.edits.some(({ id }) => ids.includes(id))) return;
      if (replacement) await this.section.writeValue(replacement);
      await this.section.removeValues(ids);
      const remainingEdits = this.edits.filter(({ id }) => !ids.includes(id));
      this.setEdits(replacement ? [replacement, ...remainingEdits] : remainingEdits);
    });
  }

  async refuseEdit(
    edit: Edit,
    reason: RefusedEdit['reason'],
    inferredReason?: RefusedEdit['inferredReason'],
  ): Promise<void> {
    const chain = this.getEditChain(edit);
    for (const refusedEdit of chain) {
      const { id, sequence, summary } = refusedEdit;
      const text = extractTypedText(listWrites(refusedEdit).map(getChangedFields));
      const attachmentName = findRecordToUpload(refusedEdit)?.attachment.name;
      await this.refusedEdits.addItem({
        id,
        sequence,
        summary,
        text,
        reason,
        inferredReason,
        attachmentName,
      });
    }
    await this.removeEdits(chain.map(({ id }) => id));
  }

  /** Ignores `conflict` when its document's edits changed while the server was being read. */
  addConflict(conflict: Conflict): void {
    const currentIds = this.getEditChain(conflict.edit).map(({ id }) => id);
    if (currentIds.join() !== conflict.editIds.join()) return;
    this.conflicts = [...this.conflicts, conflict];
    this.onChange([]);
  }

  private setEdits(edits: Edit[]): void {
    const changedEdits = xorBy(this.edits, edits, ({ id }) => id);
    this.edits = sortBy(
      uniqBy(edits, ({ id }) => id),
      ['sequence', 'id'],
    );
    this.conflicts = this.conflicts.filter(
      (conflict) => !changedEdits.some((edit) => hasSameRoot(edit, conflict.edit)),
    );
    this.onChange(changedEdits);
  }
}
