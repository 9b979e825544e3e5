import {readFile, stat} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import {Refusal} from './errors.js';
import {LIMITS} from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 20;
const NOT_TEXT = /[\0\uFFFD]/;
const REASONS = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'no permission',
};

/** "Car No.", "car_no" and "CARNO" are one heading. */
const headingKey = text => text.toLowerCase().replace(/[^\p{L}\p{N}#]/gu, '');

const readBytes = async path => {
  const refuse = cause => {
    throw new Refusal(`Cannot read ${path}: ${REASONS[cause.code] ?? cause.code}`, {cause});
  };
  if ((await stat(path).catch(refuse)).size > LIMITS.csvBytes) {
    throw new Refusal(`${path} is too large: the limit is ${LIMITS.csvBytes} bytes`);
  }
  return readFile(path).catch(refuse);
};

const tidy = cell => cell.normalize().replaceAll('\u200B', '').replace(/\r\n?/g, '\n').trim();

const parseRecords = (bytes, options) =>
  parse(bytes, {
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (cells, {lines}) => ({line: lines, cells: cells.map(tidy)}),
    ...options,
  });

/** The separator and row that name the most columns; `names` has each cell's column, if any. */
const findHeader = (bytes, columns) => {
  const byHeading = new Map(
    Object.entries(columns).flatMap(([name, {aliases = []}]) =>
      [name, ...aliases].map(heading => [headingKey(heading), name]),
    ),
  );
  const candidates = SEPARATORS.flatMap(delimiter => {
    const top = {delimiter, to: MOST_TITLE_ROWS + 1, skip_records_with_error: true};
    return parseRecords(bytes, top).map(record => {
      const names = record.cells.map(cell => byHeading.get(headingKey(cell)));
      return {...record, delimiter, names, known: new Set(names.filter(Boolean)).size};
    });
  });
  return candidates.sort((a, b) => b.known - a.known)[0];
};

const checkText = (path, {line, cells}) => {
  if (cells.some(cell => NOT_TEXT.test(cell))) {
    throw new Refusal(`${path} line ${line} is not UTF-8 text; save the file as "CSV UTF-8"`);
  }
};

const checkHeader = (path, header, columns) => {
  if (!header) throw new Refusal(`${path} is empty`);
  checkText(path, header);
  if (header.known === 0) {
    throw new Refusal(
      `${path} has no header row; its columns are ${Object.keys(columns).join(', ')}`,
    );
  }
  for (const [name, {required}] of Object.entries(columns)) {
    const count = header.names.filter(each => each === name).length;
    if (count === 0 && required) throw new Refusal(`${path} has no column "${name}"`);
    if (count > 1) throw new Refusal(`${path} has ${count} columns for "${name}"; keep one`);
  }
};

const rowOf = (path, header, columns, {line, cells}) => {
  checkText(path, {line, cells});
  if (cells.slice(header.cells.length).some(Boolean)) {
    throw new Refusal(
      `${path} line ${line} has more cells than the header; put quotes round a value that holds the separator`,
    );
  }
  const values = Object.keys(columns).map(name => [name, cells[header.names.indexOf(name)] ?? '']);
  return {line, ...Object.fromEntries(values)};
};

/**
 * Reads an operator's CSV file as people save it: with any usual separator or line ending, title
 * rows, empty rows, and headings in any order or case. `columns` is `{name: {required?, aliases?}}`.
 * Each row is `{line, [name]: text}`, with '' for an empty cell or an absent column.
 */
export const readCsv = async (path, {columns}) => {
  const bytes = await readBytes(path);
  try {
    const header = findHeader(bytes, columns);
    checkHeader(path, header, columns);
    const isData = ({line, cells}) => line > header.line && cells.join() !== header.cells.join();
    return parseRecords(bytes, {delimiter: header.delimiter})
      .filter(isData)
      .map(record => rowOf(path, header, columns, record));
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal(`${path} is not valid CSV: ${cause.message}`, {cause});
  }
};
