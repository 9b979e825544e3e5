import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {newsBetween, withNews} from './timelineNews.js';

const list = fc.array(fc.nat(2).map(t => ({t})));
const roster = [{number: 1}];
const headers = fc.array(
  fc.record({startT: fc.option(fc.nat(2)), messages: list, flags: list, moments: list}),
  {minLength: 3},
);
const revisionsOf = each =>
  each.map((header, index) => ({...header, roster, trackRevision: 1, revision: index * 3}));
const newsOf = revisions =>
  revisions
    .slice(1)
    .map((after, index) => newsBetween(revisions[index], after, isDeepStrictEqual))
    .map(news => JSON.parse(JSON.stringify(news)));
const check = predicate =>
  fc.assert(fc.property(headers.map(revisionsOf), predicate), {seed: 2026});

test('news brings any revision of a timeline up to the last, however often it is heard', () => {
  check(revisions => {
    const news = newsOf(revisions);
    for (const known of revisions) {
      assert.deepEqual(withNews(known, [...news, ...news]), revisions.at(-1));
    }
  });
});

test('after a piece is missed, later news changes nothing', () => {
  check(revisions =>
    assert.equal(withNews(revisions[0], newsOf(revisions).slice(1)), revisions[0]),
  );
});

test('a new message is told alone, and a new driver or track is more than news', () => {
  const [before] = revisionsOf([{startT: 5, messages: [{t: 1}], flags: [{t: 2}], moments: []}]);
  const after = changes =>
    newsBetween(before, {...before, revision: 1, ...changes}, isDeepStrictEqual);
  assert.deepEqual(after({messages: [{t: 1}, {t: 3}]}), {
    since: 0,
    revision: 1,
    messages: {keep: 1, add: [{t: 3}]},
  });
  assert.equal(after({roster: []}), null);
  assert.equal(after({trackRevision: 2}), null);
});
