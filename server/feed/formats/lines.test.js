import assert from 'node:assert/strict';
import {appendFileSync, rmSync, writeFileSync} from 'node:fs';
import {test} from 'node:test';
import fc from 'fast-check';
import {fileWith} from '../../../test/support/feed.js';
import {LIMITS} from '../../limits.js';
import {createLineSplitter, drain, openLines, RESTARTED, TOO_LONG} from './lines.js';

test('lines are the same wherever the chunks are cut, and however they end', () => {
  const line = fc.string({unit: fc.constantFrom('a', 'é', '日', '🏁', '{'), minLength: 1});
  const ending = fc.constantFrom('\n', '\r\n', '\r', '\x1e', '\x1e\n', '\n\n');
  fc.assert(
    fc.property(fc.array(line), ending, fc.integer({min: 1, max: 9}), (lines, end, size) => {
      const bytes = Buffer.from(`\ufeff${lines.join(end)}`);
      const splitter = createLineSplitter();
      const read = [];
      for (let at = 0; at < bytes.length; at += size) {
        read.push(...splitter.push(bytes.subarray(at, at + size)));
      }
      assert.deepEqual([...read, ...splitter.flush()], lines);
    }),
    {seed: 1},
  );
});

test('a line past the limit is dropped, and its neighbours are not', () => {
  const file = fileWith(`a\n${'x'.repeat(LIMITS.feedLineBytes + 1)}\nb`);
  assert.deepEqual([...drain(openLines(file))], ['a', TOO_LONG, 'b']);
});

test('in a growing file, a half-written line waits for its end', () => {
  const file = fileWith('one\ntw');
  const next = openLines(file, {growing: true});
  assert.deepEqual([...drain(next)], ['one']);
  appendFileSync(file, 'o\n');
  assert.deepEqual([...drain(next)], ['two']);
});

test('a file that is truncated, or replaced by a longer one, is read from its start', () => {
  const file = fileWith('first\nhalf');
  const next = openLines(file, {growing: true});
  assert.deepEqual([...drain(next)], ['first']);
  writeFileSync(file, 'b\n');
  assert.deepEqual([...drain(next)], [RESTARTED, 'b']);
  rmSync(file);
  assert.deepEqual([...drain(next)], []);
  writeFileSync(file, 'a longer file\n');
  assert.deepEqual([...drain(next)], [RESTARTED, 'a longer file']);
});
