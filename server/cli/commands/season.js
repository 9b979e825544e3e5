import {writeFile} from 'node:fs/promises';
import {InvalidArgumentError} from 'commander';
import {storeCommand, withOperator} from '../operator.js';
import {Refusal} from '../../errors.js';
import {drawCircuit} from '../../season/operator/circuitDrawing.js';
import {tableOf} from '../../season/operator/table.js';

const SESSION = ['<sessionId>', 'such as 2026-china-race'];
const SESSIONS = ['<id>', 'a session such as 2026-china-race, or an event such as 2026-china'];
const CIRCUIT = ['<id>', 'a circuit such as shanghai, one of its layouts, or an event held there'];
const TIME = ['<time...>', 'such as 2026-03-15T07:00Z, or "15 March 2026 3pm Asia/Shanghai"'];

/** Runs an operation, with or without a backend. The command's own options join its input. */
const operate = ({store, server, ...options}, name, input) =>
  withOperator({store, server}, run => run(name, {...options, ...input}), {offline: true});

const utcOf = instant => instant?.replace('T', ' ').replace(/(:00)?\.\d+Z$/, ' UTC');

const sessionCells = ({id, startUtc, state, resultSource, movedFrom}) => [
  id,
  utcOf(startUtc) ?? 'no start time',
  state,
  [
    resultSource &&
      `${resultSource} result${state === 'cancelled' ? ', which does not count' : ''}`,
    movedFrom && movedFrom !== startUtc && `moved from ${utcOf(movedFrom)}`,
  ]
    .filter(Boolean)
    .join('; '),
];

const printSessions = sessions => console.log(tableOf(sessions.map(sessionCells)));

const onSessions = name => async (id, options) => printSessions(await operate(options, name, {id}));

const withStart = name => async (id, words, options) =>
  printSessions(await operate(options, name, {id, start: words.join(' ')}));

const resultAction = async (id, path, {remove, keep, ...options}) => {
  const {readResultFile, resultCells} = await import('../../season/operator/resultFile.js');
  if ([path, remove, keep].filter(Boolean).length > 1) {
    throw new Refusal('Give either a file, --remove or --keep');
  }
  if (keep) {
    await operate(options, 'result.keep', {id});
    return console.log(`Your classification of ${id} stands, until F1DB changes again`);
  }
  if (remove) {
    await operate(options, 'result.remove', {id});
    return console.log(`Removed your classification of ${id}`);
  }
  if (!path) {
    return console.log(resultCells(await operate(options, 'result.show', {id})).join('\n'));
  }
  const results = await operate(options, 'result.correct', {id, rows: await readResultFile(path)});
  const extras = [{points: 'points', reason: 'reason'}, ...results];
  const withExtras = (cells, index) => [...cells, extras[index].points, extras[index].reason];
  console.log(tableOf(resultCells(results).map(withExtras)));
};

const ownTrackOf = async (outline, lengthM) => {
  if (Boolean(outline) !== Boolean(lengthM))
    throw new Refusal('--outline and --length go together');
  if (!outline) return undefined;
  return (await import('../../season/f1db/layout.js')).readOwnDrawing(outline, lengthM);
};

const circuitAction =
  name =>
  async (id, {svg, outline, length, ...options}) => {
    const circuit = await operate(options, name, {id, track: await ownTrackOf(outline, length)});
    if (!circuit) return console.log(`${id} has no outline now`);
    const {layoutId, lengthM, start, clockwise, learned, own} = circuit;
    console.log(
      tableOf([
        ['Layout', `${layoutId} (${circuit.name}), ${lengthM} m${own ? ', drawn by you' : ''}`],
        [
          'Start line',
          start === null ? '0%, an estimate' : `${Number(start.toFixed(2))}%, set by you`,
        ],
        ['Direction', clockwise ? 'clockwise' : 'anticlockwise'],
        [
          'Fans see',
          learned ? "the outline learned from cars' positions, not this one" : 'this outline',
        ],
      ]),
    );
    if (svg) await writeFile(svg, drawCircuit(circuit));
  };

const parsePercent = text => {
  const [, digits, sign] = /^(\d{1,3}(?:[.,]\d+)?)\s*(%)?$/.exec(text.trim()) ?? [];
  const percent = Number(digits?.replace(',', '.'));
  if (!(percent <= 100)) throw new InvalidArgumentError('Give 0% to 100%.');
  if (!sign && percent > 0 && percent < 1) {
    throw new InvalidArgumentError('It could be a share or a percentage; write it like 37.5%.');
  }
  return percent;
};

/** No lap is under 2 km or over 26, so the number says which unit it is in. */
const parseLength = text => {
  const digits = /^(\d+(?:[.,]\d+)?)\s*k?m?$/i.exec(text.trim())?.[1];
  const number = Number(digits?.replace(',', '.'));
  const metres = Math.round(number < 100 ? number * 1000 : number);
  if (metres >= 2000 && metres <= 26_000) return metres;
  throw new InvalidArgumentError("Give the lap's length, such as 5.412km or 5412m.");
};

const parseDirection = text => {
  const word = text.toLowerCase().replace(/[\s_-]/g, '');
  if (/^(clockwise|cw)$/.test(word)) return 'clockwise';
  if (/^((anti|counter)clockwise|[ac]cw)$/.test(word)) return 'anticlockwise';
  throw new InvalidArgumentError('Give clockwise or anticlockwise.');
};

/** An offset such as -05:00 looks like an option, so unknown ones are read as part of the time. */
const commandWithTime = (...command) =>
  storeCommand(...command)
    .argument(...SESSION)
    .argument(...TIME)
    .allowUnknownOption();

const addSessionCommands = session => {
  storeCommand(session, 'list', 'list sessions with their starts and states')
    .argument('[id]', 'a year, an event or a session; the newest season by default')
    .action(onSessions('session.list'));
  commandWithTime(
    session,
    'move',
    'give a session a new start; a cancelled one is on again',
  ).action(withStart('session.move'));
  storeCommand(session, 'cancel', "cancel a session, or an event's sessions that have no result")
    .argument(...SESSIONS)
    .action(onSessions('session.cancel'));
  storeCommand(session, 'restore', "lift a cancellation: yours, the feed's or F1DB's")
    .argument(...SESSIONS)
    .option('--time', 'also take back your move')
    .action(onSessions('session.restore'));
  commandWithTime(session, 'add', 'add a session, and its event if that is new')
    .option('--circuit <id>', "a new event's circuit; by default, where it was last held")
    .option('--name <text>', "a new event's name")
    .option('--round <n>', "a new event's round")
    .action(withStart('session.add'));
  storeCommand(
    session,
    'result',
    'store a corrected classification, or print the present one as CSV',
  )
    .argument(...SESSION)
    .argument(
      '[file]',
      'CSV with position and number or driver; also team, laps, time, gap, points, status, reason, grid, q1, q2, q3',
    )
    .option('--drop-missing', 'leave out the cars that the file lacks')
    .option('--remove', 'take your classification back')
    .option('--keep', "keep your classification, though F1DB's has changed since")
    .action(resultAction);
};

const addCircuitCommands = circuit => {
  const drawing = ['--svg <file>', 'draw the outline, marked in per cent, with its start line'];
  storeCommand(circuit, 'show', "show an outline's start line and direction")
    .argument(...CIRCUIT)
    .option(...drawing)
    .action(circuitAction('circuit.show'));
  storeCommand(circuit, 'set', 'set an outline, or its start line and direction')
    .argument(...CIRCUIT)
    .option('--outline <file>', 'an SVG whose one path is the lap')
    .option('--length <km>', "that lap's length", parseLength)
    .option('--start <percent>', "the line's place among the marks that --svg draws", parsePercent)
    .option('--direction <way>', 'clockwise or anticlockwise', parseDirection)
    .option('--reset', 'take back what you set')
    .option(...drawing)
    .action(circuitAction('circuit.set'));
};

export const addSeasonCommands = program => {
  addSessionCommands(program.command('session').description('change the calendar and results'));
  addCircuitCommands(program.command('circuit').description("correct a circuit's outline"));
};
