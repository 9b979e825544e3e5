import {isCleanLap} from './outline.js';
import {distanceBetween, trailBetween} from './trail.js';

const POINT_EVERY_M = 3;
// Enough for the longest lap at walking pace.
const KEPT_POINTS = 2500;
// By then a car that left the pits has joined the racing line.
const CROSSINGS_AFTER_EXIT = 4;

/**
 * Cuts one car's positions, at its timing marks, into clean laps (`onLap`) and passes through the
 * pit lane (`onPitPass`).
 */
export const createRuns = ({onLap, onPitPass}) => {
  let trail = [];
  let lostAt = -Infinity;
  let lap = null;
  let pass = null;
  let approach = [];

  const closeLap = at => {
    const points = lap && lostAt < lap.from && trailBetween(trail, lap.from, at);
    if (points && isCleanLap(points)) onLap({trail: points, crossings: lap.crossings});
  };

  const closePass = at => {
    const points = trailBetween(trail, pass.from.at, at);
    if (points) onPitPass({...pass, trail: points});
    pass = null;
  };

  const crossOnTrack = mark => {
    approach = [...approach.slice(-2), mark];
    if (pass?.outAt && ++pass.crossings === CROSSINGS_AFTER_EXIT) closePass(mark.at);
    if (mark.kind === 'crossing') return lap?.crossings.push(mark);
    closeLap(mark.at);
    lap = {from: mark.at, crossings: []};
  };

  return {
    /** `point` is null when the car had no fix at time t. */
    addPoint: (point, t) => {
      if (!point) return void (lostAt = t);
      if (trail.length > 0 && distanceBetween(trail.at(-1), point) < POINT_EVERY_M) return;
      trail.push(point);
      if (trail.length > 1.5 * KEPT_POINTS) trail = trail.slice(-KEPT_POINTS);
    },

    addMark: mark => {
      if (mark.kind === 'pitIn') {
        pass = approach.length > 0 ? {from: approach[0], inAt: mark.at, crossings: 0} : null;
        lap = null;
        approach = [];
      } else if (mark.kind === 'pitOut') {
        if (pass) pass.outAt = mark.at;
      } else if (!mark.inPit) {
        crossOnTrack(mark);
      }
    },
  };
};
