import {createHistory} from './history.js';
import {countOf, itemsOf, parseUtc, textOf} from '../values.js';

const TOPICS = ['SessionStatus', 'TrackStatus', 'LapCount', 'SessionData', 'RaceControlMessages'];
const TRACK_STATUSES = [
  {code: 1, name: 'AllClear', flag: 'green'},
  {code: 2, name: 'Yellow', flag: 'yellow'},
  {code: 4, name: 'SCDeployed', flag: 'sc'},
  {code: 5, name: 'Red', flag: 'red'},
  {code: 6, name: 'VSCDeployed', flag: 'vsc'},
  {code: 7, name: 'VSCEnding', flag: 'vscEnding'},
];

const flagBy = (field, value) => TRACK_STATUSES.find(status => status[field] === value)?.flag;

/** A series' items that have `field`. One dated after its successor has a wrong date. */
const datedValues = (series, field) =>
  itemsOf(series)
    .filter(item => item?.[field])
    .map(item => ({t: parseUtc(item.Utc), value: item[field]}))
    .filter(({t}, index, all) => !(t > all[index + 1]?.t));

/**
 * The course of a session: its status, flags and the leader's lap over time. Each has a topic of
 * its own and a series in SessionData, and a recording may have either or both.
 */
export const createCourse = () => {
  const statuses = createHistory();
  const flags = createHistory();
  const leaderLaps = createHistory();
  const signalledStarts = new Set();
  let finalised = false;
  let startT = null;
  let signalT = null;
  let isOver = false;

  const noteStatus = (t, status, {isChange = true} = {}) => {
    // Whatever else is unknown, nothing was running before the first start that was seen.
    if (isChange && status === 'Started') {
      statuses.note(0, 'Inactive');
      signalledStarts.add(t);
    }
    statuses.note(t, textOf(status));
    finalised ||= status === 'Finalised';
  };
  const noteLap = (t, lap) => leaderLaps.note(t, countOf(lap) || null);

  const noteSeries = ({StatusSeries, Series}) => {
    for (const {t, value} of datedValues(StatusSeries, 'SessionStatus')) noteStatus(t, value);
    for (const {t, value} of datedValues(Series, 'Lap')) noteLap(t, value);
    for (const {t, value} of datedValues(StatusSeries, 'TrackStatus')) {
      flags.note(t, flagBy('name', value));
    }
  };

  const push = ({topic, data, time, snapshot}) => {
    if (!TOPICS.includes(topic)) return;
    // Without a snapshot, only race control's lap tells a restart from the start.
    if (topic === 'RaceControlMessages' && !snapshot && !startT && lapAt(time) === null) {
      const lap = countOf(itemsOf(data.Messages).at(-1)?.Lap);
      if (lap > 1) noteLap(time, lap);
    }
    if (topic === 'SessionStatus') noteStatus(time, data.Status, {isChange: !snapshot});
    if (topic === 'TrackStatus') flags.note(time, flagBy('code', countOf(data.Status)));
    if (topic === 'LapCount') noteLap(time, data.CurrentLap);
    if (topic === 'SessionData') noteSeries(data);
    startT = findStart();
    signalT = signalledStarts.has(startT) ? startT : null;
    isOver = ['Finalised', 'Ends'].includes(statuses.at(Infinity));
  };

  const lapAt = time => {
    const [first] = leaderLaps.list();
    return first ? (leaderLaps.at(time) ?? Math.max(1, first.value - 1)) : null;
  };

  /** Null when the only start seen is a restart, as in a race joined under a red flag. */
  const findStart = () => {
    const start = statuses.list().find(({value}) => value === 'Started');
    return start && (lapAt(start.t) ?? 1) === 1 ? start.t : null;
  };

  const isBeforeStart = time =>
    startT === null ? statuses.at(time) === 'Inactive' && !(lapAt(time) > 1) : time < startT;

  const flagPeriod = ({t: from, value: flag}, next, now) => {
    const until = next?.t ?? now;
    const [fromLap, toLap] = isBeforeStart(until) ? [null, null] : [lapAt(from), lapAt(until)];
    return {flag, from, to: next?.t ?? null, fromLap, toLap: next ? toLap : null};
  };

  const lastTimeOf = status => statuses.list().findLast(({value}) => value === status)?.t ?? null;

  return {
    push,
    startT: () => startT,
    /** As `startT`, but null where a snapshot only showed that it had started by then. */
    signalT: () => signalT,
    isBeforeStart,
    isOver: () => isOver,
    isFinal: () => finalised && isOver,
    finishT: () => lastTimeOf('Finished'),
    /** Whether the session, or its part, has had its chequered flag. */
    hasFlagFallen: () => lastTimeOf('Finished') > lastTimeOf('Started'),
    isSuspendedAt: time =>
      flags.at(time) === 'red' || ['Aborted', 'Inactive'].includes(statuses.at(time)),
    /** How often it was stopped once under way. */
    suspensions: () =>
      statuses.list().filter(({t, value}) => value === 'Aborted' && !isBeforeStart(t)).length,
    /** Rises with each change of status or flag. */
    changes: () => statuses.list().length + flags.list().length,
    statusAt: statuses.at,
    flagAt: flags.at,
    flagPeriods: now =>
      flags
        .list()
        .map((change, index, all) => flagPeriod(change, all[index + 1], now))
        .filter(({flag}) => flag !== 'green'),
  };
};
