import {storeCommand, withOperator} from '../cli/operator.js';
import {tableOf} from './operator/table.js';

const SESSION = ['<sessionId>', 'such as 2026-china-race'];
const SESSIONS = ['<id>', 'a session such as 2026-china-race, or an event such as 2026-china'];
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
    movedFrom && `moved from ${utcOf(movedFrom)}`,
  ]
    .filter(Boolean)
    .join('; '),
];

const printSessions = sessions => console.log(tableOf(sessions.map(sessionCells)));

const onSessions = name => async (id, options) => printSessions(await operate(options, name, {id}));

const withStart = name => async (id, words, options) =>
  printSessions(await operate(options, name, {id, start: words.join(' ')}));

const addSessionCommands = session => {
  storeCommand(session, 'list', 'list sessions with their starts and states')
    .argument('[id]', 'a year, an event or a session; the newest season by default')
    .action(onSessions('session.list'));
  storeCommand(session, 'move', 'give a session a new start; a cancelled one is on again')
    .argument(...SESSION)
    .argument(...TIME)
    .action(withStart('session.move'));
  storeCommand(session, 'cancel', "cancel a session, or an event's sessions that have no result")
    .argument(...SESSIONS)
    .action(onSessions('session.cancel'));
  storeCommand(session, 'restore', "lift a cancellation: yours, the feed's or F1DB's")
    .argument(...SESSIONS)
    .option('--time', 'also take back your move')
    .action(onSessions('session.restore'));
  storeCommand(session, 'add', 'add a session, and its event if that is new')
    .argument(...SESSION)
    .argument(...TIME)
    .option('--circuit <id>', "a new event's circuit; by default, where it was last held")
    .option('--name <text>', "a new event's name")
    .option('--round <n>', "a new event's round")
    .action(withStart('session.add'));
};

export const addSeasonCommands = program => {
  addSessionCommands(program.command('session').description('change the calendar and results'));
};
