import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import Pbf from 'pbf';
import {count, message, oneOf, signed, table, text, yesNo} from './wire.js';

const rowFields = {id: [1, signed], kind: [3, oneOf(['a', 'b'])]};
const today = message({name: [1, text], rows: [4, table(rowFields)], done: [5, yesNo]});

// A later release: new fields before, between and after, of both wire types, and a new name.
const later = message({
  name: [1, text],
  total: [2, count],
  note: [3, message({words: [1, text]})],
  rows: [
    4,
    table({id: [1, signed], label: [2, text], kind: [3, oneOf(['a', 'b', 'c'])], n: [40, count]}),
  ],
  done: [5, yesNo],
  last: [99, signed],
});

/** What `reader` makes of a value from `writer`. It must stop exactly where the value ends. */
const across = (writer, reader, value) => {
  const out = new Pbf();
  writer.write(out, value);
  const pbf = new Pbf(out.finish());
  const read = reader.read(pbf);
  assert.equal(pbf.pos, pbf.length);
  return read;
};

const values = fc.record({
  name: fc.string(),
  total: fc.nat(),
  note: fc.option(fc.record({words: fc.string()})),
  rows: fc.array(
    fc.record({
      id: fc.option(fc.integer()),
      label: fc.string(),
      kind: fc.constantFrom('a', 'b', 'c'),
      n: fc.nat(),
    }),
  ),
  done: fc.boolean(),
  last: fc.integer(),
});
const known = ({name, rows, done}) => ({
  name,
  rows: rows.map(({id, kind}) => ({id, kind: kind === 'c' ? 'a' : kind})),
  done,
});
const check = predicate => fc.assert(fc.property(values, predicate), {seed: 2026});

test('a reader skips the fields and names that it does not know', () => {
  check(value => assert.deepEqual(across(later, today, value), known(value)));
});

test('a reader gives defaults to the fields that the writer did not know', () => {
  check(value => {
    const {rows, ...rest} = known(value);
    assert.deepEqual(across(today, later, known(value)), {
      ...rest,
      total: 0,
      note: null,
      rows: rows.map(row => ({...row, label: null, n: 0})),
      last: null,
    });
  });
});
