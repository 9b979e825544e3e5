/*
 * Finds a session's moments in what is stored of it: frames, race control's messages, flag periods
 * and each car's records. So a live session, an import and one that an earlier release stored are
 * all told by the same rules.
 */
import {lapLogOf} from '../lapLog.js';
import {isRace} from '../sessions.js';
import {watchCars} from './cars.js';
import {watchCourse} from './course.js';
import {flagMoments} from './flags.js';
import {watchOrder} from './order.js';
import {controlMoments} from './stewards.js';
import {stopOutcomes} from './stopOutcomes.js';
import {stopMoments} from './stops.js';

export const createMomentFinder = type => {
  const race = isRace(type);
  const [course, field, order] = [watchCourse({race}), watchCars(), watchOrder()];
  let knownUntil = -Infinity;

  /** Outside races, laps and places mean nothing. */
  const asTold = ({changedTyres: _, ...moment}) =>
    race
      ? {...moment, lap: moment.lap || null}
      : {...moment, lap: null, ...('position' in moment && {position: null})};

  return {
    /** Frames come in order. Each is read once, and only the last few are kept. */
    addFrame: frame => {
      if (frame.cars.length === 0) return;
      knownUntil = frame.phase === 'final' ? Infinity : frame.t;
      course.add(frame);
      field.add(frame);
      if (race) order.add(frame);
    },

    /**
     * All the moments so far, in time order. Later knowledge may amend one, as when a stop's new
     * tyres are named. `cars` are `{number, laps, stints, pitStops}`.
     */
    moments: ({startT, messages, flags}, cars) => {
      const told = course.moments(messages);
      const timeOf = kind => told.find(moment => moment.kind === kind)?.t;
      const troubles = field.moments();
      const stops = cars.flatMap(car =>
        stopMoments(car, {visits: field.visitsOf(car.number), knownUntil}),
      );
      // The first lap's many passes are told as one moment.
      const startEndsT = timeOf('firstLap') ?? (timeOf('start') ? Infinity : 0);
      return [
        ...told,
        ...troubles,
        ...flagMoments(flags, {
          fromT: startT ?? Infinity,
          toT: timeOf('finish') ?? Infinity,
          halts: troubles.filter(({kind, cause}) => kind === 'stopped' && !cause),
          messages,
        }),
        ...stops,
        ...(race ? stopOutcomes(cars, flags) : []),
        ...order.moments().filter(({kind, t}) => kind !== 'pass' || t > startEndsT),
        ...controlMoments(messages, race ? stops : []),
      ]
        .map(asTold)
        .sort((a, b) => a.t - b.t);
    },

    /** A race's laps, as far as its frames have got. */
    lapLog: ({startT}, cars) => (race ? lapLogOf(cars, startT, knownUntil) : []),
  };
};
