import {
  disconnectNetwork,
  expect,
  test,
  waitForServiceWorker,
  waitForStoredCopy,
} from '@/test/support/browser';

test('a link to a lazy screen loads with no network', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, '/', { serviceWorkers: 'allow' });
  await waitForStoredCopy(page);
  await waitForServiceWorker(page);
  await disconnectNetwork(page);

  await page.goto('/students');

  await expect(page.getByRole('button', { name: 'Mina Kang' })).toBeVisible();
});
