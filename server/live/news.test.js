import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {decodePacket, encodeFrame} from '../../core/frameCodec.js';
import {withNews} from '../../core/timelineNews.js';
import {eventually, startTestBackend} from '../../test/support/backend.js';
import {connectPhone} from '../../test/support/feed.js';
import {deleteTimeline, saveTimeline} from './timelines.js';

const ID = '2090-north-race';
const said = (t, text = 'TRACK CLEAR') => ({t, lap: 1, category: 'Other', flag: null, text});

let backend, phone;
before(async () => {
  backend = await startTestBackend();
  phone = await connectPhone(backend.url);
});
after(async () => {
  phone.close();
  await backend.close();
});

const header = {type: 'Race', eventName: 'North', startT: null, roster: [], flags: []};
const save = messages =>
  backend.db.transaction(tx => saveTimeline(tx, {...header, id: ID, sessionId: ID, messages}));

const air = async revision => {
  const heard = phone.packets.length;
  const airing = {timelineId: ID, sessionId: ID, kind: 'live', speed: 1, lagMs: 0, ended: false};
  await backend.operate('live.air', {...airing, revision, frame: encodeFrame({t: heard * 1000})});
  return eventually(() => phone.packets[heard]);
};

const poll = async () => decodePacket(await (await backend.request('/live/packet')).arrayBuffer());

test('what is new goes out once on the socket, and a few times to phones that poll', async () => {
  await air(await save([said(1)]));
  const known = await backend.get(`/timelines/${ID}`);
  await save([said(1), said(2)]);
  const revision = await save([said(1), said(2), said(3)]);

  const {news} = await air(revision);
  assert.deepEqual(withNews(known, news), await backend.get(`/timelines/${ID}`));
  assert.equal((await air(revision)).news, null);
  assert.deepEqual((await poll()).news, news);
  for (let more = 0; more < 2; more++) await air(revision);
  assert.equal((await poll()).news, null);
});

test('a change too long for a packet is left for phones to fetch', async () => {
  const revision = await save([said(1, 'X'.repeat(9000))]);
  const packet = await air(revision);
  assert.deepEqual([packet.revision, packet.news], [revision, null]);
});

test('the same header keeps its revision, and a timeline begun again has a higher one', async () => {
  const revision = await save([said(7)]);
  assert.equal(await save([said(7)]), revision);
  await backend.db.transaction(tx => deleteTimeline(tx, ID));
  assert.ok((await save([])) > revision);
});
