/* Made-up sessions for Live, Watch and Battle, told as a frame for each second from their start. */
import {encodeFrame} from '../../core/frameCodec';
import {sessionIdOf} from '../../core/sessions';
import {DRIVERS, makeCircuit, NOW, TEAMS} from './season';

export const LAP_S = 60;
const MINI_SECTORS = 12;
const MINI_SECTOR_MS = (LAP_S * 1000) / MINI_SECTORS;
const START_T = NOW - 3_600_000;

export const timeAt = second => START_T + second * 1000;

/** The test season's four drivers, then nameless ones. Hamilton and Piastri started swapped. */
const ROSTER = Array.from({length: 22}, (_, index) => {
  const {id, code, name, number, teamId} = DRIVERS[index] ?? {
    id: `driver-${index + 1}`,
    code: `D${index + 1}`,
    name: `Driver ${index + 1}`,
    number: 100 + index,
    teamId: 'ferrari',
  };
  const {name: teamName, colour} = TEAMS.find(team => team.id === teamId);
  const gridPosition = [1, 2, 4, 3][index] ?? index + 1;
  return {driverId: id, code, name, number, teamId, teamName, colour, gridPosition};
});

/** The car with that index in the roster, `behindMs` after a leader who laps in LAP_S. */
const carAt = (second, index, behindMs) => {
  const runMs = second * 1000 - behindMs;
  const sinceCrossingMs = runMs % MINI_SECTOR_MS;
  const miniSector = Math.max(0, Math.floor(runMs / MINI_SECTOR_MS) - 1) % MINI_SECTORS;
  const hasCrossed = runMs >= MINI_SECTOR_MS && sinceCrossingMs < 1000;
  return {
    number: ROSTER[index].number,
    place: runMs / 1000 / LAP_S,
    path: 'track',
    state: 'running',
    lap: Math.max(0, Math.floor(runMs / 1000 / LAP_S)) + 1,
    miniSector,
    gapToLeaderMs: behindMs,
    lapsDown: Math.floor(behindMs / 1000 / LAP_S),
    lastLapMs: 61_000 + index,
    bestLapMs: 60_000 + index * 100,
    compound: 'medium',
    tyreAge: 7,
    stops: 1,
    onFastLap: false,
    segments: [],
    crossings: hasCrossed ? [{miniSector, at: timeAt(second) - sinceCrossingMs}] : [],
  };
};

/** `intervals` are the gaps from the second car on, and `cars` are changes to cars, by index. */
export const makeFrame = (second, {intervals = [2000, 3000, 4000], cars = {}, ...changes} = {}) => {
  let behindMs = 0;
  return {
    t: timeAt(second),
    phase: 'running',
    flag: 'green',
    lap: Math.floor(second / LAP_S) + 1,
    totalLaps: 50,
    part: null,
    cutoff: null,
    remainingMs: null,
    estimated: false,
    cars: [null, ...intervals].map((gapToAheadMs, index) => ({
      ...carAt(second, index, (behindMs += gapToAheadMs)),
      gapToAheadMs,
      ...cars[index],
    })),
    ...changes,
  };
};

/** The routes of a timeline whose frames are stored up to `lastSecond()`. `frameAt` may skip some. */
export const timelineRoutes = ({type = 'Race', id, frameAt = makeFrame, lastSecond, ...header}) => {
  const sessionId = sessionIdOf('2026-china', type);
  const framesFor = ({path}) => {
    const [from, to] = [/from=(\d+)/, /to=(\d+)/].map(
      name => (name.exec(path)[1] - START_T) / 1000,
    );
    const length = Math.min(to, lastSecond()) - Math.max(0, from) + 1;
    const frames = Array.from({length}, (_, index) => frameAt(Math.max(0, from) + index));
    return Buffer.concat(frames.filter(Boolean).map(encodeFrame));
  };
  return {
    [`/timelines/${id}`]: () => ({
      id,
      sessionId,
      type,
      eventName: 'Chinese Grand Prix',
      revision: 1,
      trackRevision: 1,
      fromT: timeAt(0),
      startT: timeAt(0),
      toT: timeAt(lastSecond()),
      roster: ROSTER.slice(0, frameAt(0).cars.length),
      messages: [],
      flags: [],
      ...header,
    }),
    [`/timelines/${id}/track`]: {...makeCircuit('shanghai'), miniSectorCount: MINI_SECTORS},
    [`/timelines/${id}/frames`]: framesFor,
  };
};
