import {createEndSamples, sectorsOf} from './ends.js';
import {fitLap, outlineOf} from './outline.js';
import {pitLaneOf} from './pitLane.js';
import {createRuns} from './runs.js';

const LAPS_FOR_OUTLINE = 3;
// Phones fetch the track again when it changes, so the ends are settled only a few times.
const LAPS_FOR_ENDS = [3, 20, 100];
const ENDS_MOVED_M = 5;
const KEPT_PIT_PASSES = 3;

/** F1DB's drawings are not in the frame of the feed's positions. */
export const isInFeedFrame = track => Boolean(track) && track.source !== 'f1db';

/** Learns the track from positions, or checks and refines the one that is known. */
export const createLearner = ({track: known, layout}) => {
  const runsOfCars = new Map();
  let track = known;
  let endSamples = createEndSamples(0);
  let lapsWanted = [...LAPS_FOR_ENDS];
  let lapCount = 0;
  let strayLaps = [];
  let pitPasses = [];

  const haveMoved = ends =>
    ends.length !== track.miniSectorEnds?.length ||
    ends.some(
      (end, index) => Math.abs(end - track.miniSectorEnds[index]) * track.lengthM > ENDS_MOVED_M,
    );

  const restartEnds = () => {
    endSamples = createEndSamples(layout.count);
    lapsWanted = [...LAPS_FOR_ENDS];
    lapCount = 0;
  };

  const learnEnds = (fitted, crossings) => {
    if (endSamples.count !== layout.count) restartEnds();
    endSamples.addLap(fitted, crossings);
    if (++lapCount < lapsWanted[0]) return;
    const ends = endSamples.ends();
    if (ends || lapCount >= LAPS_FOR_ENDS.at(-1)) lapsWanted.shift();
    if (ends && haveMoved(ends)) track = {...track, ...sectorsOf(ends, layout)};
  };

  const learnPitLane = () => {
    // A pass waits until a lap has shown that the outline fits.
    while (lapCount > 0 && !track.pitLane && pitPasses.length > 0) {
      const pass = pitPasses.shift();
      const place = track.miniSectorEnds?.[pass.from.miniSector];
      const pitLane = pitLaneOf(track.outline, {...pass, place: place ?? -0.12});
      if (pitLane) track = {...track, pitLane};
    }
  };

  const learnOutline = () => {
    const shape = outlineOf(strayLaps.map(lap => lap.trail));
    if (!shape) return;
    track = {
      ...shape,
      source: 'learned',
      sectorBounds: [1 / 3, 2 / 3, 1],
      miniSectorCount: layout.count,
      miniSectorEnds: null,
      pitLane: null,
    };
    restartEnds();
    strayLaps.splice(0).forEach(useLap);
  };

  /** Returns false if the lap was not run on the track as it is known. */
  const useLap = lap => {
    const fitted = isInFeedFrame(track) && fitLap(track, lap.trail);
    if (fitted) learnEnds(fitted, lap.crossings);
    return Boolean(fitted);
  };

  const onLap = lap => {
    if (lapsWanted.length === 0) return;
    strayLaps = useLap(lap) ? [] : [...strayLaps, lap].slice(-LAPS_FOR_OUTLINE);
    if (strayLaps.length === LAPS_FOR_OUTLINE) learnOutline();
    learnPitLane();
  };

  const onPitPass = pass => {
    pitPasses = [...pitPasses, pass].slice(-KEPT_PIT_PASSES);
    learnPitLane();
  };

  return {
    track: () => track,
    /** True once laps have shown that the track fits, and where its mini-sectors end. */
    isConfirmed: () => lapsWanted.length < LAPS_FOR_ENDS.length,

    /** Where a car's positions and marks go; null once there is nothing left to learn. */
    runsOf: number => {
      if (lapsWanted.length === 0 && track.pitLane) {
        runsOfCars.delete(number);
        return null;
      }
      if (!runsOfCars.has(number)) runsOfCars.set(number, createRuns({onLap, onPitPass}));
      return runsOfCars.get(number);
    },
  };
};
