import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {mergeUpdate} from './merge.js';

const merged = (...updates) => updates.reduce(mergeUpdate, null);

test('an update changes only what it names', () => {
  assert.deepEqual(merged({a: {b: 1, c: 2}, d: 3}, {a: {c: ''}}), {a: {b: 1, c: ''}, d: 3});
});

test('a list comes whole, is then updated by index, and is replaced by another list', () => {
  const whole = {list: [{v: 1}, {v: 2}]};
  assert.deepEqual(merged(whole, {list: {1: {w: 3}}}), {list: {0: {v: 1}, 1: {v: 2, w: 3}}});
  assert.deepEqual(merged(whole, {list: [{w: 3}]}), {list: {0: {w: 3}}});
});

test('_deleted drops keys, and neither it nor _kf is kept', () => {
  assert.deepEqual(merged({a: 1, b: 2, _kf: true}, {_deleted: ['a', 'z']}, {_deleted: 7}), {b: 2});
});

test('an update cannot reach a prototype', () => {
  const state = merged(JSON.parse('{"__proto__":{"x":1},"constructor":{"prototype":{"x":1}}}'));
  assert.equal(state.x, undefined);
  assert.equal({}.x, undefined);
});

test('an odd _deleted list is ignored', () => {
  assert.deepEqual(merged({a: 1}, {_deleted: [{toString: 1}, null]}), {a: 1});
});

test('any update applied twice is as applied once, and is itself left unchanged', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (first, second) => {
      const sent = JSON.stringify([first, second]);
      assert.deepEqual(merged(first, second, second), merged(first, second));
      assert.equal(JSON.stringify([first, second]), sent);
    }),
    {seed: 2026},
  );
});
