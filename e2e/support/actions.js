import { expect } from '@playwright/test';

/** Finds visible text only: screens below the current one stay in the document. */
export function getText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Sets a DateField to a 'YYYY-MM-DD' or 'HH:mm' value. */
export async function pickDate(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
}

export const TAB_NAMES = ['Feed', 'Opportunities', 'Rosters', 'Notifications', 'Me'];

/** Opens a tab by its English name, in any language. */
export function openTab(page, name) {
  return page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
}

/** Opens a path of src/navigation/screenTable.js, as a tapped link would. */
export function openLink(page, path) {
  return page.evaluate((url) => window.handlinePlatform.links.openUrl(url), `handline://${path}`);
}

async function getApiPattern(page) {
  return `${await page.evaluate(() => window.handlineApiUrl)}/**`;
}

/** Answers every API request with `handleRoute`, until `restoreApi`. */
export async function interceptApi(page, handleRoute) {
  await page.route(await getApiPattern(page), handleRoute);
}

export function restoreApi(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Turns airplane mode on or off. It lasts through `restartApp`. */
export async function setAirplaneMode(page, isEnabled) {
  if (isEnabled) await interceptApi(page, (route) => route.abort('internetdisconnected'));
  else await restoreApi(page);

  await page.evaluate((isOffline) => {
    localStorage.setItem('test.offline', isOffline ? 'true' : '');
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isEnabled);
}

/** Waits until the visible screen shows no skeleton. */
export function waitUntilLoaded(page) {
  return expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
}

/** Waits until the offline cache on the phone holds `text`. */
export function waitUntilCached(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      Object.keys(localStorage).some(
        (key) => key.startsWith('queries.') && localStorage[key].includes(expectedText),
      ),
    text,
  );
}

/** A cold start: memory is lost and storage is kept. */
export async function restartApp(page) {
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}
