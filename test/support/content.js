import {randomUUID} from 'node:crypto';
import {demoDataset} from '../../server/demo/calendar.js';
import {DRIVERS} from '../../server/demo/reference/index.js';

let addresses = 0;

/** An address that is set aside for examples, in a network of its own. */
export const newAddress = () => `2001:db8:${(++addresses % 0x10000).toString(16)}::1`;

export const NON_STARTER = DRIVERS.at(-1).id;

const RESULTS = DRIVERS.map(({id, number, teamId}, index) => ({
  driverId: id,
  number,
  teamId,
  time: null,
  gapMs: null,
  lapsDown: 0,
  points: 0,
  reason: null,
  ...(id === NON_STARTER
    ? {position: null, status: 'DNS', laps: 0}
    : {position: index + 1, status: 'Finished', laps: 50}),
}));

/** The demo's calendar as a dataset, with one made-up result for each of these events' races. */
export const seasonWithResults = (...eventIds) =>
  demoDataset(new Map(eventIds.map(id => [`${id}-race`, RESULTS])));

/** What a follower sends at the end of a session, or with `recording.save` what an import does. */
export const postResult = ({operate}, sessionId, {operation = 'recording.append', info} = {}) =>
  operate(operation, {
    id: sessionId,
    head: {
      info: info ?? null,
      sessionId: info ? null : sessionId,
      header: {startT: null, messages: [], flags: [], roster: []},
      track: null,
      miniSectorCount: 0,
    },
    frames: [],
    cars: [],
    telemetry: [],
    journal: null,
    outcome: {classification: RESULTS, totalLaps: 50, cancelled: false},
  });

/**
 * Gives `{status, body}`. Unless told otherwise, a new install votes for Norris. A backend with
 * `proxies` takes it to be `from` that address.
 */
export const postVote = async ({request}, eventId, {from = newAddress(), ...vote} = {}) => {
  const response = await request('/votes', {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'X-Forwarded-For': from},
    body: JSON.stringify({eventId, driverId: 'lando-norris', installId: randomUUID(), ...vote}),
  });
  return {status: response.status, body: await response.json()};
};

export const pollOf = async ({get}, eventId) =>
  (await get('/polls')).find(poll => poll.eventId === eventId);
