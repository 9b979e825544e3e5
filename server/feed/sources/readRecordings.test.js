import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {deflateRawSync} from 'node:zlib';
import fc from 'fast-check';
import {scratchFolder} from '../../../test/support/backend.js';
import {
  entryOf,
  fileWith,
  linesOf,
  messagesAt,
  readRecording,
  recorderPath,
  recordingPath,
} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {LIMITS} from '../../limits.js';
import {readRecordings} from './readRecordings.js';

const NOON = Date.parse('2026-03-14T12:00:00Z');
const STATE = {TimingData: {Lines: {1: {InPit: true}}}, SessionInfo: {Key: 1, Name: 'Sprint'}};
const UPDATES = [
  {topic: 'TimingData', data: {Lines: {1: {InPit: false}}}, time: NOON},
  {topic: 'Position', data: {Position: [{Entries: {1: {X: 5}}}]}, time: NOON + 250},
];
const EXPECTED = [
  {topic: 'SessionInfo', data: STATE.SessionInfo, time: NOON, snapshot: true},
  {topic: 'TimingData', data: STATE.TimingData, time: NOON, snapshot: true},
  ...UPDATES,
];

const json = value => JSON.stringify(value);
const indentedState = JSON.stringify(STATE, null, 2);
const entries = UPDATES.map(entryOf);
const folderWith = files => {
  const folder = scratchFolder();
  for (const [name, text] of Object.entries(files)) fileWith(text, name, folder);
  return folder;
};

const FORMATS = {
  FastF1: [
    ...Object.entries(STATE).map(([topic, data]) => `['${topic}', '${json(data)}', '']`),
    ...entries.map(entry => json(entry).replaceAll('"', "'").replace('false', 'False')),
  ],
  'classic SignalR': [{C: 'd', M: []}, {R: STATE}, {}, {M: entries.map(A => ({A}))}].map(json),
  'SignalR Core': [
    json(STATE),
    [{type: 6}, ...entries.map(entry => ({type: 1, arguments: entry}))].map(json).join('\x1e'),
  ],
  "undercut-f1's lower-case records": [
    indentedState,
    ...entries.map(([type, payload, dateTime]) => json({type, json: payload, dateTime})),
  ],
  "undercut-f1's two files joined": [indentedState + linesOf(UPDATES)],
};

for (const [name, lines] of Object.entries(FORMATS)) {
  test(`${name} gives the same messages, also with a BOM and CRLF`, async () => {
    for (const text of [lines.join('\n'), `\ufeff${lines.join('\r\n\r\n')}\r\n`]) {
      const recording = await readRecording(fileWith(text));
      assert.deepEqual([...recording.messages], EXPECTED);
      assert.equal(recording.skipped(), 0);
    }
  });
}

test("undercut-f1's folder gives the same messages", async () => {
  const lines = entries.map(([Type, Json, DateTime]) => json({Type, Json, DateTime}));
  const folder = folderWith({'subscribe.json': indentedState, 'live.jsonl': lines.join('\n')});
  assert.deepEqual(await messagesAt(folder), EXPECTED);
  assert.deepEqual(await messagesAt(`${folder}/live.jsonl`), EXPECTED);
});

const assertSkipsOne = async badLine => {
  const [first, second] = UPDATES.map(update => linesOf([update]));
  const recording = await readRecording(fileWith(`${first}${badLine}\n${second}`));
  assert.deepEqual([...recording.messages], UPDATES);
  assert.equal(recording.skipped(), 1);
};

test('a line cut off anywhere is skipped and counted, and costs no other', () => {
  const line = linesOf([UPDATES[0]]).trim();
  const cuts = fc.integer({min: 1, max: line.length - 1});
  return fc.assert(
    fc.asyncProperty(cuts, cut => assertSkipsOne(line.slice(0, cut))),
    {seed: 1, numRuns: 40, examples: [[1]]},
  );
});

for (const name of ['FastF1', 'classic SignalR', 'SignalR Core']) {
  test(`${name}, killed anywhere in a line, is read again from its next record`, () => {
    const lines = FORMATS[name].filter(line => line !== json({C: 'd', M: []}));
    const data = {Messages: {7: {Message: `DRIVER'S "]}" \\`}}};
    const killed = json({A: entryOf({topic: 'RaceControlMessages', data, time: NOON})});
    return fc.assert(
      fc.asyncProperty(fc.integer({min: 1, max: killed.length}), async cut => {
        const recording = await readRecording(fileWith(killed.slice(0, cut) + lines.join('\n')));
        assert.deepEqual([[...recording.messages], recording.skipped()], [EXPECTED, 1]);
      }),
      {seed: 2, numRuns: 40},
    );
  });
}

test('a snapshot that only the next snapshot follows is read at the time of its heartbeat', async () => {
  const Heartbeat = {Utc: new Date(NOON - 5000).toISOString()};
  const lines = [{...STATE, Heartbeat, LapCount: {CurrentLap: 3}}, STATE].map(json);
  const messages = await messagesAt(fileWith(`${lines.join('\n')}\n${linesOf(UPDATES)}`));
  assert.equal(messages.find(({topic}) => topic === 'LapCount').time, NOON - 5000);
  assert.deepEqual(messages.slice(-4), EXPECTED);
});

test('lines past the limits of length, nesting and inflated size are skipped', async () => {
  const utc = new Date(NOON).toISOString();
  const depth = LIMITS.feedNesting + 1;
  const bomb = deflateRawSync(`{"a":"${'0'.repeat(LIMITS.inflatedBytes)}"}`).toString('base64');
  for (const [topic, data] of [
    ['TimingData', {text: 'x'.repeat(LIMITS.feedLineBytes)}],
    ['TimingData', JSON.parse('['.repeat(depth) + ']'.repeat(depth))],
    ['RaceControlMessages', {Message: 'NUL \0'}],
    ['CarData.z', bomb],
  ]) {
    await assertSkipsOne(json({A: [topic, data, utc]}));
  }
});

test('a corrupt offset in an archive costs only its line', async () => {
  const offsets = ['00:00:01.000', '00:00:02.000', '90:00:03.000', '00:00:04.000'];
  const folder = folderWith({'TimingData.jsonStream': offsets.map(at => `${at}{}\r\n`).join('')});
  const times = (await messagesAt(folder)).map(({time}) => time);
  assert.deepEqual(times, [1000, 2000, 4000]);
});

test('what is no recording is refused by name', async () => {
  const foreign = 'is not a timing recording in any known format, as plain UTF-8 text';
  for (const [path, cause] of [
    [`${scratchFolder()}/missing`, 'does not exist'],
    [fileWith(''), 'is empty'],
    [fileWith('lap,time\n1,92.1\n'), foreign],
    [fileWith('{"name": "a package"}'), foreign],
    [fileWith(linesOf([UPDATES[1]])), 'holds no timing data'],
    [fileWith('', 'TimingData.jsonStream'), 'is one topic of a recording; give its folder'],
  ]) {
    await assert.rejects(readRecording(path), {message: `${path} ${cause}`});
  }
});

describe('real recordings', needs('data'), () => {
  test("an archive's clock is anchored on positions, or on race control alone", async () => {
    const china = recordingPath('2026-china-sprint');
    const origin = Date.parse('2026-03-14T02:17:12.373Z');
    assert.equal((await readRecording(china)).origin, origin);

    const names = ['TimingData.jsonStream', 'RaceControlMessages.jsonStream'];
    const files = names.map(name => [name, readFileSync(`${china}/${name}`)]);
    const bare = await readRecording(folderWith(Object.fromEntries(files)));
    assert.ok(Math.abs(bare.origin - origin) < 200, `${bare.origin - origin} ms off`);
  });

  test('a file of three sessions, in no order, gives each with its own messages', async () => {
    const paths = [
      'fastf1-2026-japan-race-end.txt',
      'fastf1-2023-qatar-sprint-start.txt',
      'signalr-2023-monaco-practice-2.txt',
    ].map(recorderPath);
    const recordings = await readRecordings(fileWith(paths.map(p => readFileSync(p)).join('\n')));
    const names = recordings.map(({info}) => info?.Name);
    assert.deepEqual(names, ['Race', undefined, 'Practice 2']);
    for (const [index, path] of paths.entries()) {
      assert.deepEqual([...recordings[index].messages], await messagesAt(path));
    }
  });
});
