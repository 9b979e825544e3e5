/*
 * No recording holds a whole red flag in a race, so one is spliced into a race's timing. It follows
 * what the feed sent in the São Paulo 2025 sprint and in qualifying: the track is clear five minutes
 * before the restart, the lap behind the safety car is green, and its time holds the wait.
 */
const MINUTE_MS = 60_000;
const RED_BEFORE_LINE_MS = 70_000;
const ENTRY_BEFORE_LINE_MS = 8000;
const BY_CAR = ['TimingData', 'TimingAppData'];
const REPLACED = ['TrackStatus', 'SessionData'];

export const WAIT_MS = 25 * MINUTE_MS;

const forCar = (topic, time, number, line) => ({topic, time, data: {Lines: {[number]: line}}});
const status = (time, Status) => ({topic: 'SessionStatus', time, data: {Status}});
const trackStatus = (time, Status) => ({topic: 'TrackStatus', time, data: {Status}});
const told = (time, Message) => ({
  topic: 'RaceControlMessages',
  time,
  data: {Messages: [{Utc: new Date(time).toISOString(), Category: 'Other', Message}]},
});

const oneCarEach = message =>
  BY_CAR.includes(message.topic) && message.data.Lines && !message.snapshot
    ? Object.entries(message.data.Lines).map(([number, line]) => ({
        ...forCar(message.topic, message.time, number, line),
        number,
        line,
      }))
    : message;

const crossingsOf = (messages, lap) =>
  new Map(
    messages.filter(({line}) => line?.NumberOfLaps === lap).map(({number, time}) => [number, time]),
  );

/**
 * The race is stopped at the end of `lap`, on which the field should be close together, and every
 * car takes new hards. Gives `{messages, redAt, resumedAt}`.
 * - `gridMs`: how long cars stand on the grid for a standing restart.
 * - `isResumed`: false ends the race ten minutes into the wait.
 */
export const withStoppage = (recorded, {lap, gridMs = 0, isResumed = true}) => {
  const source = recorded.flatMap(oneCarEach);
  const [inAt, onGridAt] = [lap, lap + 1].map(each => crossingsOf(source, each));
  const [firstInAt, firstOnGridAt] = [inAt, onGridAt].map(times => Math.min(...times.values()));
  const [redAt, resumedAt] = [firstInAt - RED_BEFORE_LINE_MS, firstInAt + WAIT_MS];

  const delayOf = ({number, time}) =>
    (time > (inAt.get(number) ?? firstInAt) + 500 ? WAIT_MS : 0) +
    (time > (onGridAt.get(number) ?? firstOnGridAt) + 500 ? gridMs : 0);
  const isReplaced = ({topic, time}) =>
    REPLACED.includes(topic) && time > redAt && (topic === 'SessionData' || time < firstOnGridAt);
  const withWait = ({topic, time, number, line}) =>
    forCar(topic, time, number, {...line, LastLapTime: {Value: '27:08.870'}});
  const kept = source
    .filter(message => !isReplaced(message))
    .filter(({topic, time}) => topic !== 'TimingAppData' || time < redAt)
    .map(message => ({
      ...(message.line?.NumberOfLaps === lap + 1 ? withWait(message) : message),
      time: message.time + delayOf(message),
    }));

  const runsOf = number =>
    kept.flatMap(each => (each.number === number ? Object.keys(each.line.Stints ?? {}) : []));
  const hards = {Compound: 'HARD', New: 'true', TyresNotChanged: '0', TotalLaps: 0, StartLaps: 0};
  const visits = [...inAt].flatMap(([number, at]) => [
    forCar('TimingData', at - ENTRY_BEFORE_LINE_MS, number, {InPit: true}),
    forCar('TimingData', at + WAIT_MS + 400, number, {InPit: false}),
    forCar('TimingAppData', at + WAIT_MS + 3000, number, {
      Stints: {[Math.max(...runsOf(number)) + 1]: hards},
    }),
  ]);
  const course = [
    status(redAt, 'Aborted'),
    trackStatus(redAt + 2000, '5'),
    trackStatus(resumedAt - 5 * MINUTE_MS, '1'),
    status(resumedAt - 5 * MINUTE_MS, 'Inactive'),
    status(resumedAt - 10_000, 'Started'),
    told(resumedAt + 40_000, gridMs ? 'STANDING START' : 'ROLLING START'),
  ];
  const all = [...kept, ...visits, ...course].sort((a, b) => a.time - b.time);
  if (isResumed) return {messages: all, redAt, resumedAt};

  const endedAt = redAt + 10 * MINUTE_MS;
  const ending = [
    told(endedAt, 'RACE WILL NOT BE RESUMED'),
    status(endedAt + 1000, 'Finished'),
    status(endedAt + 2 * MINUTE_MS, 'Finalised'),
    status(endedAt + 3 * MINUTE_MS, 'Ends'),
  ];
  return {messages: [...all.filter(({time}) => time < endedAt), ...ending], redAt};
};
