import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parsePythonLiteral} from './pythonLiteral.js';

const escapeOf = character => {
  const code = character.codePointAt(0);
  const hex = code.toString(16);
  if (code > 0xffff) return `\\U${hex.padStart(8, '0')}`;
  return code > 0xff ? `\\u${hex.padStart(4, '0')}` : `\\x${hex.padStart(2, '0')}`;
};

const reprOfText = text => {
  const quote = text.includes("'") && !text.includes('"') ? '"' : "'";
  const body = text.replaceAll('\\', '\\\\').replaceAll(quote, `\\${quote}`);
  return quote + body.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, escapeOf) + quote;
};

/** What Python's `repr` prints. */
const repr = value => {
  if (typeof value === 'string') return reprOfText(value);
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (typeof value === 'number') return String(value);
  if (value === null) return 'None';
  if (Array.isArray(value)) return `[${value.map(repr).join(', ')}]`;
  const pairs = Object.entries(value).map(([key, item]) => `${repr(key)}: ${repr(item)}`);
  return `{${pairs.join(', ')}}`;
};

test('whatever Python prints reads back as the same value', () => {
  const tricky = fc.string({
    unit: fc.constantFrom("'", '"', '\\', 'True', 'None', 'U0001f3c1', 'é'),
  });
  const values = fc.oneof(fc.jsonValue({stringUnit: 'binary'}), fc.array(tricky));
  fc.assert(
    fc.property(values, value => {
      assert.equal(JSON.stringify(parsePythonLiteral(repr(value))), JSON.stringify(value));
    }),
    {seed: 1, numRuns: 500},
  );
});

test('code and half-written literals are refused', () => {
  for (const text of ["['a', process.exit(1)]", "[__import__('os')]", "['a', {'b': 'c", '[1+1]']) {
    assert.throws(() => parsePythonLiteral(text), SyntaxError, text);
  }
});
