import { fillField, getText, openLink, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('an admin adds, issues and takes back an item', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const worker = await server.createMember(company, { displayName: 'Tom Becker' });
  const page = await openApp(company.owner);
  await openTab(page, 'Rosters');
  await page.getByRole('radio', { name: 'Gear' }).click();

  await getText(page, 'No gear yet').waitFor();
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'BK radio');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'BK radio' }).click();
  await pressButton(page, 'Issue');
  await page.getByRole('button', { name: 'Issue to:' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tom Becker' }).click();
  await pressButton(page, 'Issue 1 item');
  await expect(getText(page, 'Issued to Tom Becker')).toBeVisible();

  const workerPage = await openApp(worker);
  await openLink(workerPage, 'my-gear');
  await expect(getText(workerPage, 'BK radio').last()).toBeVisible();

  await pressButton(page, 'Return');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await pressButton(page, 'Return to stock');
  await expect(getText(page, 'Returned by Tom Becker')).toBeVisible();
  expect((await worker.api.get('/me/gear')).body.items).toEqual([]);
});
