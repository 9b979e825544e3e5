/* A small made-up season for tests: one weekend run, and one to come. */
import {sessionIdOf} from '../../core/sessions';

export const NOW = Date.parse('2026-03-22T12:00:00Z');

export const TEAMS = [
  {id: 'mclaren', name: 'McLaren', colour: '#FF8000'},
  {id: 'ferrari', name: 'Ferrari', colour: '#E8002D'},
];

export const DRIVERS = [
  ['lando-norris', 'NOR', 'Lando', 'Norris', 1, 'mclaren'],
  ['charles-leclerc', 'LEC', 'Charles', 'Leclerc', 16, 'ferrari'],
  ['oscar-piastri', 'PIA', 'Oscar', 'Piastri', 81, 'mclaren'],
  ['lewis-hamilton', 'HAM', 'Lewis', 'Hamilton', 44, 'ferrari'],
].map(([id, code, firstName, lastName, number, teamId]) => ({
  id,
  code,
  name: `${firstName} ${lastName}`,
  lastName,
  number,
  teamId,
  reserve: false,
}));

export const sessionOf = (eventId, type, startUtc, changes) => ({
  id: sessionIdOf(eventId, type),
  eventId,
  type,
  startUtc,
  state: 'scheduled',
  resultSource: null,
  resultsAt: null,
  recorded: false,
  ...changes,
});

export const finishedAt = resultsAt => ({
  state: 'finished',
  resultSource: 'official',
  resultsAt,
  recorded: true,
});

/** `sessions` are `[type, startUtc, changes]`. */
export const eventOf = ({id, round, name, circuitId, sessions}) => ({
  id,
  season: Number(id.slice(0, 4)),
  round,
  name,
  grandPrixId: id.slice(5),
  circuitId,
  circuitName: circuitId,
  layoutId: `${circuitId}-1`,
  country: id.slice(5),
  countryCode: null,
  startDate: sessions[0][1].slice(0, 10),
  raceDate: sessions.at(-1)[1].slice(0, 10),
  sessions: sessions.map(session => sessionOf(id, ...session)),
});

export const seasonOfEvents = events => ({
  year: events[0].season,
  rounds: events.length,
  events,
  drivers: DRIVERS,
  teams: TEAMS,
});

export const makeSeason = () =>
  seasonOfEvents([
    eventOf({
      id: '2026-china',
      round: 1,
      name: 'Chinese Grand Prix',
      circuitId: 'shanghai',
      sessions: [
        ['FP1', '2026-03-13T03:30:00Z', finishedAt('2026-03-13T04:35:00Z')],
        ['Q', '2026-03-14T07:00:00Z', finishedAt('2026-03-14T08:05:00Z')],
        ['Race', '2026-03-15T07:00:00Z', finishedAt('2026-03-15T08:45:00Z')],
      ],
    }),
    eventOf({
      id: '2026-japan',
      round: 2,
      name: 'Japanese Grand Prix',
      circuitId: 'suzuka',
      sessions: [
        ['FP1', '2026-03-27T02:30:00Z'],
        ['Q', '2026-03-28T06:00:00Z'],
        ['Race', '2026-03-29T05:00:00Z'],
      ],
    }),
  ]);

const POINTS = [25, 18, 15, 12];

export const makeResults = (sessionId, drivers = DRIVERS) =>
  drivers.map(({id, number, teamId}, index) => ({
    sessionId,
    driverId: id,
    number,
    teamId,
    position: index + 1,
    time: (sessionId.endsWith('race') ? 5_400_000 : 90_000) + index * 500,
    gapMs: index * 500 || null,
    lapsDown: 0,
    points: sessionId.endsWith('race') ? POINTS[index] : 0,
    status: 'Finished',
    reason: null,
    laps: 56,
    provisional: false,
  }));

const tableOf = (kind, entrants, totals) =>
  entrants.map(({id}, index) => ({
    season: 2026,
    kind,
    refId: id,
    position: index + 1,
    points: totals[index],
    wins: index === 0 ? 1 : 0,
    previousPosition: null,
    finishes: [...Array(index).fill(0), 1],
    history: [{eventId: '2026-china', points: totals[index]}],
  }));

export const makeCircuit = id => ({
  id,
  name: id,
  layoutId: `${id}-1`,
  outline: Array.from({length: 60}, (_, index) => ({
    x: 800 * Math.cos((index * Math.PI) / 30),
    y: 800 * Math.sin((index * Math.PI) / 30),
  })),
  lengthM: 5025,
  source: 'schematic',
  sectorBounds: [0.3, 0.6, 1],
  miniSectorCount: 0,
  miniSectorEnds: null,
  pitLane: null,
});

/** What a backend with that season answers. */
export const seasonRoutes = (season = makeSeason()) => ({
  '/seasons': [{year: 2026, rounds: season.rounds}],
  '/seasons/2026': season,
  '/seasons/2026/standings': [
    ...tableOf('driver', DRIVERS, POINTS),
    ...tableOf('team', TEAMS, [40, 30]),
  ],
  '/circuits/shanghai': makeCircuit('shanghai'),
  '/circuits/suzuka': makeCircuit('suzuka'),
  '/polls': [],
  '/episodes': [],
  ...Object.fromEntries(
    season.events
      .flatMap(event => event.sessions)
      .map(session => [
        `/sessions/${session.id}/results`,
        () => (session.resultSource ? makeResults(session.id) : []),
      ]),
  ),
});

const WEEKEND = [
  ['FP1', 0],
  ['FP2', 4],
  ['FP3', 23],
  ['Q', 27],
  ['Race', 49],
];

/** 23 weekends of five sessions, ten days apart, beginning soon after NOW. */
export const makeFullSeason = () =>
  seasonOfEvents(
    Array.from({length: 23}, (_, index) =>
      eventOf({
        id: `2026-round${index + 1}`,
        round: index + 1,
        name: `Grand Prix ${index + 1}`,
        circuitId: 'suzuka',
        sessions: WEEKEND.map(([type, hour]) => [
          type,
          new Date(NOW + (48 + index * 241 + hour) * 3_600_000).toISOString(),
        ]),
      }),
    ),
  );
