import assert from 'node:assert/strict';
import {test} from 'node:test';
import {feedProblems, judgeFollower} from './feeds.js';
import {createHealthLog} from './watchdog.js';

const [RACE, START] = ['2026-china-race', '2026-03-15T07:00:00Z'];
const HOUR_MS = 3_600_000;
const ROW = {id: RACE, listedStart: START, lastFrameAt: null};

const follower = changes =>
  judgeFollower({
    ...{source: '/feed.txt', sessionId: RACE, state: 'on air', lastState: 'on air'},
    ...{silentMs: 100, lagMs: 0, skipped: 0, ageMs: 0, ...changes},
  });

const problemsOf = (followers, {sinceStartMs = 1000, ...agenda} = {}) =>
  feedProblems(
    {followers, sessions: [ROW], unfinishedIds: [RACE], ...agenda},
    Date.parse(START) + sinceStartMs,
  );
const assertProblem = (problems, pattern) => {
  assert.equal(problems.length, 1);
  assert.match(problems[0].message, pattern);
};

test('a session is a problem from its start until it has a feed or is called off', () => {
  const waiting = follower({state: 'waiting', lastState: 'waiting', silentMs: HOUR_MS});
  assert.deepEqual(problemsOf([waiting], {sinceStartMs: -1000}), []);
  assertProblem(problemsOf([waiting]), /is due, and there is no feed/);
  assertProblem(problemsOf([]), /is due, and there is no feed/);
  assert.deepEqual(problemsOf([follower()]), []);
  assert.deepEqual(problemsOf([follower({state: 'stopped', lastState: 'ended'})]), []);
  assert.deepEqual(problemsOf([], {sessions: [{...ROW, operatorCancelled: true}]}), []);
});

test('silence is a problem in a session, but not between heartbeats or after the end', () => {
  assert.deepEqual(problemsOf([follower({silentMs: 16_000})]), []);
  assertProblem(problemsOf([follower({silentMs: 25_000})]), /stalled.*25 s/);
  assert.deepEqual(
    problemsOf([follower({silentMs: HOUR_MS, state: 'ended', lastState: 'ended'})]),
    [],
  );
  assert.deepEqual(problemsOf([follower({silentMs: 3 * HOUR_MS})], {sessions: []}), []);
});

test('a follower that is gone in a session is one until another comes, or the archive', () => {
  for (const gone of [follower({ageMs: 11_000}), follower({state: 'stopped'})]) {
    assertProblem(problemsOf([gone]), /follower of \/feed.txt is gone/);
    assert.deepEqual(problemsOf([gone, follower({source: '/other.txt'})]), []);
    assert.deepEqual(problemsOf([gone], {sessions: [], unfinishedIds: []}), []);
  }
});

test("the log tells a session's story, each change once", () => {
  const lines = [];
  const write = (_fields, message) => lines.push(message.split(':')[0]);
  const note = createHealthLog({info: write, warn: write, error: write});
  const ended = {state: 'ended', lastState: 'ended'};
  for (const changes of [null, null, {}, {}, {silentMs: 21_000}, {silentMs: 22_000}, {}, ended]) {
    const followers = changes ? [follower(changes)] : [];
    note({followers, problems: problemsOf(followers), warnings: []});
  }
  assert.deepEqual(
    lines.map(line => line.replace(RACE, 'it')),
    [
      'it is due, and there is no feed of it',
      'The feed of it has started',
      'it no longer lacks a feed',
      'The feed of it has stalled',
      'The feed of it has resumed',
      'it no longer lacks a feed',
      'The feed of it has ended',
    ],
  );
});
