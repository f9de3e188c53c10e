import { expect, type Locator } from '@playwright/test';
import moment from 'moment';

/** Operates controls with one input device. */
export interface InputDriver {
  pressControl: (control: Locator) => Promise<void>;
  /** A date `value` is `YYYY-MM-DD` and a time `HH:mm`. */
  fillField: (field: Locator, value: string) => Promise<void>;
  selectOption: (picker: Locator, label: string) => Promise<void>;
}

const MAX_TAB_PRESS_COUNT = 120;

export const touchDriver: InputDriver = {
  pressControl: (control) => control.tap(),
  fillField: (field, value) => field.fill(value),
  async selectOption(picker, label) {
    await picker.selectOption({ label });
  },
};

async function focusWithTabKey(control: Locator) {
  await expect(control).toBeVisible();
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`control has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses: ${control}`);
}

/** Date and time inputs take their segments in en-US order, without separators. */
function getKeystrokes(inputType: string | null, value: string) {
  if (inputType === 'date') return moment(value).format('MMDDYYYY');
  if (inputType === 'time') return moment(value, 'HH:mm').format('hhmmA');
  return value;
}

/** Sends only key events: it never calls `focus`, `fill` or `click`. */
export const keyboardDriver: InputDriver = {
  async pressControl(control) {
    await focusWithTabKey(control);
    const role = await control.getAttribute('role');
    await control.page().keyboard.press(role === 'button' ? 'Enter' : 'Space');
  },
  async fillField(field, value) {
    await focusWithTabKey(field);
    const { keyboard } = field.page();
    await keyboard.press('ControlOrMeta+A');
    await keyboard.type(getKeystrokes(await field.getAttribute('type'), value));
  },
  async selectOption(picker, label) {
    await focusWithTabKey(picker);
    await picker.page().keyboard.type(label);
  },
};
