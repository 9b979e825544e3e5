import {chromium} from 'playwright-core';
import {chromiumPath} from './needs.js';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const launchBrowser = () => chromium.launch({executablePath: chromiumPath(), args: QUIET});

const saveSettingsOnce = values => {
  if (window !== window.top || localStorage.getItem('settings')) return;
  localStorage.setItem('settings', JSON.stringify({version: 1, values}));
};

/**
 * Opens the preview as a fresh install, or as one that has saved `settings`. Other options are
 * Playwright's, for the context. `before(page)` runs ahead of loading, and `page.faults` collects
 * uncaught errors.
 */
export const openPreview = async (browser, url, {settings, before, ...options} = {}) => {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...options,
  });
  context.setDefaultTimeout(60_000);
  if (settings) await context.addInitScript(saveSettingsOnce, settings);
  const page = Object.assign(await context.newPage(), {faults: []});
  page.on('pageerror', error => page.faults.push(error.stack));
  await before?.(page);
  await page.goto(`${url}/preview/`);
  return page;
};

/** Taps one of the five bottom tabs. */
export const openTab = (page, name) => page.getByRole('tab', {name, exact: true}).last().click();
