import {after, before} from 'node:test';
import {startTestBackend} from './backend.js';
import {launchBrowser, openPreview} from './browser.js';
import {seasonWithResults} from './content.js';

/** For a suite's tests: a `backend` with the demo's calendar and no results, and a way to its app. */
export const seasonScene = () => {
  const backend = {};
  let browser;
  before(async () => {
    Object.assign(backend, await startTestBackend());
    await backend.operate('season.import', seasonWithResults());
    browser = await launchBrowser();
  });
  after(async () => {
    await browser?.close();
    await backend.close();
  });
  return {backend, openApp: () => openPreview(browser, backend.url)};
};
