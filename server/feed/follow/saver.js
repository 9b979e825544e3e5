import {carsOf, countLaps, withStoredLaps} from '../../recordings/cars.js';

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

/**
 * Stores a live session part by part, sending only what has changed. `progress` is what was stored
 * before this follower began, and `identity()` gives the session's `{info, sessionId}`.
 */
export const createSaver = ({run, journal, progress, identity, id, operate}) => {
  const changed = watchChanges();
  const storedLaps = countLaps(progress.cars);
  let timeline = null;

  // While a backlog is read again, or a part of a stored session is followed, we know less.
  const knowsLess = cars =>
    countLaps(cars) < storedLaps && (progress.final || run.latestFrames().newest?.t < progress.toT);

  const changedRecords = () => {
    const cars = carsOf(run.records);
    if (knowsLess(cars)) return {cars: []};
    const head = run.head(identity(), cars);
    const outcome = run.outcome();
    return {
      head: changed('head', head) ? head : undefined,
      outcome: changed('outcome', outcome) ? outcome : undefined,
      cars: cars
        .filter(car => changed(car.number, car))
        .map(car => withStoredLaps(car, progress.cars)),
    };
  };

  const append = async part => {
    try {
      return await operate('recording.append', part);
    } catch (error) {
      // F1DB, imported meanwhile, may have renamed the session. Its head finds it again.
      if (error.code !== 'not_found' || part.head) throw error;
      return append({...part, head: run.head(identity(), carsOf(run.records))});
    }
  };

  return {
    /** `{id, revision}` once something is stored, and null before. */
    timeline: () => timeline,

    save: async frames => {
      const page = journal.takePage();
      timeline = await append({
        id: timeline?.id ?? id,
        frames,
        telemetry: run.takeTelemetry(),
        journal: run.isFinal() || progress.final ? null : page,
        ...changedRecords(),
      });
    },
  };
};
