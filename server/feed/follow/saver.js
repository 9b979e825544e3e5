import {carsOf, countTimes, onTopOfImport, withStoredLaps} from '../../recordings/cars.js';

/** Returns `changed(key, value)`: whether the value differs from the last one under that key. */
const watchChanges = () => {
  const last = new Map();
  return (key, value) => {
    const text = JSON.stringify(value);
    const differs = text !== last.get(key);
    last.set(key, text);
    return differs;
  };
};

/** What to add to a `stored` recording, or to none, without making it poorer. */
const openAdditions = (stored, {run, identity}) => {
  const changed = watchChanges();
  const storedTimes = countTimes(stored?.cars ?? []);

  // So it is while a backlog is read again, or when an import has given the session without holes.
  const isPoorer = cars => {
    if (!stored) return false;
    const lead = countTimes(cars) - storedTimes;
    if (!stored.final) return lead < 0 && run.latestFrames().newest?.t < stored.toT;
    return lead < 0 || (lead === 0 && (stored.importedAt !== null || !run.isFinal()));
  };

  const withStored = car => {
    const before = stored?.cars.find(({number}) => number === car.number);
    return before ? (stored.importedAt ? onTopOfImport : withStoredLaps)(car, before) : car;
  };

  return ({frames, telemetry, journal}) => {
    const cars = carsOf(run.records);
    const body = {frames, telemetry, journal: run.isFinal() || stored?.final ? null : journal};
    if (isPoorer(cars))
      return {...body, isPoorer: true, cars: [], frames: stored.final ? [] : frames};
    const head = run.head(identity(), cars);
    const outcome = run.outcome();
    return {
      ...body,
      head: changed('head', head) ? head : undefined,
      outcome: changed('outcome', outcome) ? outcome : undefined,
      cars: cars.filter(car => changed(car.number, car)).map(withStored),
    };
  };
};

/**
 * Stores a live session part by part, sending only what has changed. `found` is the session's `id`
 * and what is `stored` of it, which `find()` gives afresh. `identity()` gives `{info, sessionId}`.
 */
export const createSaver = ({run, journal, identity, found, find, operate, notify}) => {
  let timeline = null;
  let isGivenUp = false;
  let id, seen, additionsTo;
  const startFrom = session => {
    id = session.id;
    seen = session.stored && {importedAt: session.stored.importedAt};
    additionsTo = openAdditions(session.stored, {run, identity});
  };
  startFrom(found);

  const append = async body => {
    try {
      timeline = await operate('recording.append', {id, seen, ...additionsTo(body)});
      id = timeline.id;
      seen ??= {importedAt: null};
    } catch (error) {
      if (error.code !== 'recording_changed') throw error;
      const session = await find();
      isGivenUp = timeline !== null && !session.stored && run.isFinal();
      if (isGivenUp) return notify('its recording was deleted, so no more of it is stored');
      if (session.stored?.importedAt)
        notify('an imported recording has come, and is only added to');
      startFrom(session);
      await append(body);
    }
  };

  return {
    /** `{id, revision}` once something is stored, and null before. */
    timeline: () => timeline,

    save: async frames => {
      const body = {frames, telemetry: run.takeTelemetry(), journal: journal.takePage()};
      if (!isGivenUp) await append(body);
    },
  };
};
