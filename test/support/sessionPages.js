/* Ways around the Sessions screens in a browser. */
import {openTab} from './browser.js';

/** Chooses an option in the sheet that a picker opens, and waits for the sheet to go. */
export const pick = async (page, picker, option) => {
  await page.getByRole('button', {name: new RegExp(`^${picker},`)}).click();
  await page.getByRole('dialog').getByRole('radio', {name: option}).click();
  await page.locator('[aria-modal]').waitFor({state: 'detached'});
};

/** From any tab, finds the row of a session, such as `2025-mexico-q`, under its event's name. */
export const findSession = async (page, eventName, sessionId) => {
  await openTab(page, 'Sessions');
  await pick(page, 'Season', sessionId.slice(0, 4));
  const event = page.getByRole('button', {name: new RegExp(`^Round.*${eventName}`, 'i')});
  if ((await event.getAttribute('aria-expanded')) === 'false') await event.click();
  return page.getByTestId(sessionId);
};

export const openSession = async (...where) => (await findSession(...where)).click();

export const goBack = page => page.getByRole('button', {name: 'Back', exact: true}).click();

/** What a screen reader says for each row in view, once there are `count` that match. */
export const rowLabels = async (page, pattern, count) => {
  const rows = page.getByLabel(pattern).filter({visible: true});
  await rows.nth(count - 1).waitFor();
  return rows.evaluateAll(all => all.map(row => row.ariaLabel));
};
