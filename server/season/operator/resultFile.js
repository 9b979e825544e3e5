/* The operator's CSV file of a classification. */
import {formatDuration, parseDuration} from '../../../core/times.js';
import {readCsv} from '../../csv.js';
import {Refusal} from '../../errors.js';
import {slugOf} from '../names.js';
import {naming} from './naming.js';

const COLUMNS = {
  position: {required: true, aliases: ['pos', 'p', 'place', 'rank']},
  number: {aliases: ['no', 'nr', '#', 'car no', 'car number', 'driver number']},
  driver: {aliases: ['driver id', 'driver name', 'name']},
  team: {aliases: ['team id', 'team name', 'constructor', 'constructor id', 'entrant']},
  laps: {aliases: ['laps completed']},
  time: {aliases: ['time/retired', 'time/gap', 'race time', 'total time']},
  gap: {aliases: ['gap to leader']},
  points: {aliases: ['pts']},
  status: {},
  reason: {aliases: ['reason retired']},
  grid: {aliases: ['grid position']},
  q1: {aliases: ['sq1']},
  q2: {aliases: ['sq2']},
  q3: {aliases: ['sq3']},
};

const STATUS_WORDS = {
  Finished: ['finished', 'classified', 'lapped'],
  DNF: ['dnf', 'ret', 'retired', 'did-not-finish'],
  DNS: ['dns', 'dnq', 'wd', 'withdrawn', 'did-not-start'],
  DSQ: ['dsq', 'dq', 'ex', 'disqualified', 'excluded'],
  NC: ['nc', 'not-classified'],
};
const NOTHING = /^(|[-–—]+|#?n\/?a|null|none|nan|no time|leader|winner)$/i;
const PIT_LANE = /^(pl|pit ?(lane)?)$/i;

const statusOf = text =>
  Object.keys(STATUS_WORDS).find(status => STATUS_WORDS[status].includes(slugOf(text)));

const unreadable = (text, example) => new Refusal(`"${text}" is not ${example}`);

const wholeOf = text => {
  const digits = /^#?(\d{1,3})([.,]0{1,2})?$/.exec(text)?.[1];
  if (!digits) throw unreadable(text, 'a whole number');
  return Number(digits);
};

const msOf = text => {
  const clock = text.replace(/^\+\s*|\s*s(ec(onds)?)?$/gi, '').replace(',', '.');
  const ms = parseDuration(clock);
  if (ms === null || /:[6-9]\d/.test(clock)) throw unreadable(text, 'a time like 1:32.064');
  if (clock.includes(':') && !/\.\d{3}$/.test(clock)) {
    throw new Refusal(
      `"${text}" has lost its thousandths; format the spreadsheet's column as text`,
    );
  }
  return ms;
};

/** Published tables put a time, a gap, laps down, a status or a reason in the one column. */
const timingOf = (text, field) => {
  const lapsDown = /^\+?\s*(\d{1,3})\s*(l|laps?)$/i.exec(text)?.[1];
  if (lapsDown) return {lapsDown: Number(lapsDown)};
  if (statusOf(text)) return {statusInTime: statusOf(text)};
  if (/^\p{L}\D*$/u.test(text)) return {reason: text};
  return {[text.startsWith('+') ? 'gapMs' : field]: msOf(text)};
};

const segmentReader = field => text => ({[field]: statusOf(text) ? null : msOf(text)});

/** For each column, the fields that one of its cells gives. */
const CELLS = {
  position: text => {
    if (statusOf(text)) return {statusInPosition: statusOf(text)};
    const place = /^p?0?([1-9]\d?)(st|nd|rd|th|[.,]0{0,2})?$/i.exec(text)?.[1];
    if (!place) throw unreadable(text, 'a place or one of DNF, DNS, DSQ and NC');
    return {position: Number(place)};
  },
  number: text => ({number: wholeOf(text)}),
  driver: driver => ({driver}),
  team: team => ({team}),
  laps: text => ({laps: wholeOf(text)}),
  time: text => timingOf(text, 'time'),
  gap: text => timingOf(text, 'gapMs'),
  points: text => {
    if (!/^\d\d?([.,]\d\d?)?$/.test(text)) throw unreadable(text, 'a number of points');
    return {points: Number(text.replace(',', '.'))};
  },
  status: text => {
    if (!statusOf(text)) throw unreadable(text, `one of ${Object.keys(STATUS_WORDS).join(', ')}`);
    return {status: statusOf(text)};
  },
  reason: reason => ({reason}),
  grid: text => ({
    gridPosition: PIT_LANE.test(text) ? null : wholeOf(text) || null,
    pitLaneStart: PIT_LANE.test(text),
  }),
  q1: segmentReader('q1Ms'),
  q2: segmentReader('q2Ms'),
  q3: segmentReader('q3Ms'),
};

/** As in official results, a car that stopped but has a place counts as a finisher. */
const settleStatus = (position, said) => {
  if (position && (said === 'Finished' || said === 'DNF' || !said)) return 'Finished';
  if (position) throw new Refusal(`a car that is ${said} cannot have position ${position}`);
  if (!said || said === 'Finished')
    throw new Refusal('it has neither a position nor a status like DNF');
  return said;
};

const rowOf = ({line, ...cells}) => {
  const fields = Object.entries(cells)
    .map(([column, text]) => [column, text.normalize('NFKC').replace(/^'/, '')])
    .filter(([, text]) => !NOTHING.test(text))
    .map(([column, text]) => naming(column, () => CELLS[column](text)));
  const {statusInTime, statusInPosition, ...row} = Object.assign({}, ...fields);
  if (row.number === undefined && !row.driver) throw new Refusal('it has no number and no driver');
  if (row.position === 1 && row.reason) throw unreadable(row.reason, "a winner's time");
  return {
    ...row,
    status: settleStatus(row.position, row.status ?? statusInTime ?? statusInPosition),
  };
};

/** The file's rows as operation 'result.correct' takes them, without the fields of empty cells. */
export const readResultFile = async path => {
  const rows = await readCsv(path, {columns: COLUMNS});
  if (rows.length === 0) throw new Refusal(`${path} has no cars under its header`);
  return rows.map(row => {
    const origin = `${path} line ${row.line}`;
    return {origin, ...naming(origin, () => rowOf(row))};
  });
};

const clockOf = ms => (ms ? formatDuration(ms) : '');

/** Result[] as rows of cells under a header, which `readResultFile` reads back. No cell is free text. */
export const resultCells = results => {
  const segments = results.some(result => result.q1Ms) ? ['q1', 'q2', 'q3'] : null;
  return [
    ['position', 'number', 'driver', 'team', 'laps', ...(segments ?? ['time', 'gap'])],
    ...results.map(result => [
      result.position ?? result.status,
      result.number,
      result.driverId,
      result.teamId,
      result.laps,
      ...(segments?.map(name => clockOf(result[`${name}Ms`])) ?? [
        clockOf(result.time),
        clockOf(!result.time && result.gapMs),
      ]),
    ]),
  ];
};
