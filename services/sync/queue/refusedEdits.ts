import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as v from 'valibot';

import { translate } from '@/locales/translate';

import { DurableSection, type DurableStorage } from '../durableSection';
import type { RefusedEdit } from '../types';
import { extractTypedText, recoverTypedText } from './typedText';

const refusedEditSchema = v.object({
  id: v.string(),
  sequence: v.number(),
  summary: v.string(),
  text: v.string(),
  reason: v.string(),
});

/** The "Not saved" list: typed text that stays until the user discards it. */
export class RefusedEdits {
  items: readonly RefusedEdit[] = [];
  private readonly section: DurableSection<RefusedEdit>;

  constructor(
    storage: DurableStorage,
    private readonly onChange: () => void,
  ) {
    this.section = new DurableSection(storage, 'refused', refusedEditSchema);
  }

  async loadItems(): Promise<void> {
    const { values, damagedTexts } = await this.section.readValues();
    this.setItems(values);
    await this.addDamagedEntries(damagedTexts);
  }

  async addItem(item: RefusedEdit): Promise<void> {
    await this.section.writeValue(item);
    this.setItems([item, ...this.items]);
  }

  /** Adds nothing when `formValues` holds no typed text. */
  async addInterruptedForm(id: string, formValues: unknown): Promise<void> {
    const text = extractTypedText(formValues);
    if (!text) return;
    const summary = translate('recovery.draftSummary');
    await this.addItem({ id, sequence: Date.now(), summary, text, reason: 'roleChanged' });
  }

  async addDamagedEntries(damagedTexts: Map<string, string>): Promise<void> {
    for (const [id, damagedText] of damagedTexts) {
      const summary = translate('recovery.damagedSummary');
      await this.addItem({
        id,
        sequence: 0,
        summary,
        text: recoverTypedText(damagedText),
        reason: 'damaged',
      });
    }
  }

  async removeItem(id: string): Promise<void> {
    await this.section.removeValues([id]);
    this.setItems(this.items.filter((item) => item.id !== id));
  }

  private setItems(items: RefusedEdit[]): void {
    this.items = sortBy(
      uniqBy(items, ({ id }) => id),
      ['sequence'],
    );
    this.onChange();
  }
}
