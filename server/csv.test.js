import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import {scratchFolder} from '../test/support/backend.js';
import {fileWith} from '../test/support/feed.js';
import {Refusal} from './errors.js';
import {LIMITS} from './limits.js';
import {readCsv} from './csv.js';

const folder = scratchFolder();
const columns = {name: {required: true}, number: {aliases: ['car no']}, note: {}};
const read = content => readCsv(fileWith(content, 'cars.csv', folder), {columns});
const valuesIn = async content => (await read(content)).map(({line, ...values}) => values);

test('headings match in any case and order, and rows keep their line numbers', async () => {
  assert.deepEqual(await read('Entry list\n\nCAR_NO.,Colour,Name\n7,red, Côté \n'), [
    {line: 4, name: 'Côté', number: '7', note: ''},
  ]);
});

test('a header that is repeated on a second page is no row', async () => {
  assert.equal((await read('name,number\nAho,7\nname,number\nBerg,8')).length, 2);
});

test('a table reads the same however it was saved', async () => {
  const text = fc
    .string({unit: fc.constantFrom(...'aZé7 ,;|\t"\n日'), maxLength: 8})
    .map(cell => cell.trim());
  const table = fc.array(
    fc.record({name: text.filter(Boolean), number: text, note: text}, {noNullPrototype: true}),
  );
  const style = fc.record({
    order: fc.shuffledSubarray(Object.keys(columns), {minLength: 3}),
    separator: fc.constantFrom(',', ';', '\t', '|'),
    ending: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    title: fc.constantFrom([], ['Entries, 2026; final'], ['sep=;'], ['', '"Quoted" title']),
    encoding: fc.constantFrom('plain', 'utf8', 'utf16le'),
    quoteAll: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(table, style, async (rows, {order, separator, encoding, ...saved}) => {
      const cellOf = cell =>
        saved.quoteAll || cell.includes(separator) || /["\n]/.test(cell)
          ? `"${cell.replaceAll('"', '""')}"`
          : cell;
      const lines = [order, ...rows.map(row => order.map(name => row[name])), ['', '', '']];
      const body = lines.map(cells => cells.map(cellOf).join(separator));
      const file = [...saved.title, ...body].join(saved.ending);
      const bytes = encoding === 'plain' ? file : Buffer.from(`\uFEFF${file}`, encoding);
      assert.deepEqual(await valuesIn(bytes), rows);
    }),
    {seed: 3, numRuns: 400},
  );
});

test('any bytes give rows, or a refusal that names the file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'name,note\n'), fc.uint8Array(), async (head, bytes) => {
      const outcome = await read(Buffer.concat([Buffer.from(head), bytes])).catch(error => error);
      assert.ok(Array.isArray(outcome) || (outcome instanceof Refusal && /cars/.test(outcome)));
    }),
    {seed: 4, numRuns: 200},
  );
});

test('a file that cannot be read surely is refused with the cause', async () => {
  for (const [content, cause] of [
    ['\n\n', /is empty/],
    ['Aho,7', /no header row; its columns are name, number, note/],
    ['number\n7', /no column "name"/],
    ['name,number,car no', /2 columns for "number"/],
    ['name,note\nAho,quick, tidy', /line 2 has more cells than the header/],
    ['name,note\nAho,"open\nBerg,shut', /not valid CSV: Quote Not Closed/],
    [Buffer.from('name\nCôté', 'latin1'), /line 2 is not UTF-8/],
    ['x'.repeat(LIMITS.csvBytes + 1), /too large/],
  ]) {
    await assert.rejects(read(content), cause);
  }
  await assert.rejects(readCsv(folder, {columns}), /it is a folder/);
  await assert.rejects(readCsv(join(folder, 'gone.csv'), {columns}), /gone.csv: there is no such/);
});
