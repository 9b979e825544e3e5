import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../support/backend.js';
import {launchBrowser} from '../support/browser.js';
import {needs} from '../support/needs.js';
import {openForTour, tourOf} from '../support/tour.js';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const BROWSERS_OWN =
  /^(accept.*|origin|range|referer|sec-.*|upgrade-insecure-requests|user-agent)$/;
const distinct = values => [...new Set(values)].sort();

test(
  'all that the app sends goes to its backend, and says nothing of the fan',
  needs('chromium'),
  async t => {
    const browser = await launchBrowser();
    const [requests, sockets, socketMessages] = [[], [], []];
    const record = page => {
      page.context().on('request', request => requests.push(request));
      page.on('websocket', socket => {
        sockets.push(socket.url());
        socket.on('framesent', message => socketMessages.push(message));
      });
    };
    const {page, demo} = await openForTour(t, browser, {before: record});
    t.after(() => browser.close());

    let installId;
    for await (const screen of tourOf(page)) {
      if (screen !== 'Settings') continue;
      installId = await page.evaluate(() => JSON.parse(localStorage.settings).values.installId);
    }
    await eventually(() => requests.some(request => request.url().endsWith('/push/unregister')));

    const sent = requests.filter(request => !request.url().startsWith('data:'));
    const addresses = sent.map(request => new URL(request.url()));
    assert.deepEqual(distinct(addresses.map(({origin}) => origin)), [demo.url]);
    assert.deepEqual(distinct(sockets), [`${demo.url.replace('http', 'ws')}/live`]);
    assert.deepEqual(socketMessages, []);
    assert.deepEqual(await page.context().cookies(), []);
    assert.doesNotMatch(addresses.join('\n'), UUID);

    const headers = distinct(sent.flatMap(request => Object.keys(request.headers())));
    assert.deepEqual(
      headers.filter(name => !BROWSERS_OWN.test(name)),
      ['content-type'],
    );

    const writes = sent
      .filter(request => request.method() !== 'GET')
      .map(request => [new URL(request.url()).pathname, request.postDataJSON()]);
    const [[, {driverId}], [, {token}]] = writes;
    assert.match(token, UUID);
    assert.deepEqual(writes, [
      ['/votes', {eventId: '2026-china', driverId, installId}],
      ['/push/register', {installId, token}],
      ['/push/unregister', {installId}],
    ]);
  },
);
