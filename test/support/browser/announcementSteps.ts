import type { Page } from '@playwright/test';

export const FIRE_DRILL = {
  title: 'Fire drill on Thursday',
  body: 'The alarm rings at 10:15.\n\nRoutes are at https://example.org/drill.',
};

/** Taps each field before filling it, so that tap budgets include both taps. */
export async function fillAnnouncement(page: Page, { title, body } = FIRE_DRILL) {
  for (const [name, text] of Object.entries({ Title: title, Message: body })) {
    const field = page.getByRole('textbox', { name, exact: true });
    await field.click();
    await field.fill(text);
  }
}

/** Starts from an announcement's detail screen. */
export async function selectAnnouncementAction(page: Page, actionName: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}
