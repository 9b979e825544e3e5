import {createEndSamples, sectorsOf} from './ends.js';
import {fitLap, isCleanLap, outlineOf} from './outline.js';
import {pitLaneOf} from './pitLane.js';
import {createRuns} from './runs.js';

const LAPS_FOR_OUTLINE = 3;
// Phones fetch the track again when it changes, so the ends are settled only a few times.
const LAPS_FOR_ENDS = [3, 20, 60];
const ENDS_MOVED_M = 5;
const KEPT_PIT_PASSES = 3;
const BEFORE_PIT_ENTRY = -0.12;
const POSITIONS_GONE_MS = 10_000;

/** F1DB's drawings are not in the frame of the feed's positions. */
export const isInFeedFrame = track => Boolean(track) && track.source !== 'f1db';

/** Learns the track from positions, or checks and refines the one that is known. */
export const createLearner = ({track: known, positions, layout}) => {
  const runsOfCars = new Map();
  const waiting = [];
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
    const ends = endSamples.ends(track.miniSectorEnds);
    if (ends || lapCount >= LAPS_FOR_ENDS.at(-1)) lapsWanted.shift();
    if (ends && haveMoved(ends)) track = {...track, ...sectorsOf(ends, layout)};
  };

  const learnPitLane = () => {
    // A pass waits until a lap has shown that the outline fits.
    while (lapCount > 0 && !track.pitLane && pitPasses.length > 0) {
      const pass = pitPasses.shift();
      const place = track.miniSectorEnds?.[pass.miniSector];
      const pitLane = pitLaneOf(track, {...pass, place: place ?? BEFORE_PIT_ENTRY});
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

  const onLap = (number, {from, to, crossings}) => {
    const run = lapsWanted.length > 0 && positions.trailOf(number, from, to);
    if (!run || run.hasGaps || !isCleanLap(run.trail)) return;
    const lap = {trail: run.trail, crossings};
    strayLaps = useLap(lap) ? [] : [...strayLaps, lap].slice(-LAPS_FOR_OUTLINE);
    if (strayLaps.length === LAPS_FOR_OUTLINE) learnOutline();
    learnPitLane();
  };

  // A car in its garage may have no fix, so gaps are no fault here.
  const onPitPass = (number, pass) => {
    const isKnown = lapCount > 0 && track.pitLane;
    const run = !isKnown && positions.trailOf(number, pass.from, pass.to);
    if (run) pitPasses = [...pitPasses, {...pass, trail: run.trail}].slice(-KEPT_PIT_PASSES);
    learnPitLane();
  };

  const runsOf = number => {
    if (!runsOfCars.has(number)) {
      const runs = createRuns({
        onLap: lap => onLap(number, lap),
        onPitPass: pass => onPitPass(number, pass),
      });
      runsOfCars.set(number, runs);
    }
    return runsOfCars.get(number);
  };

  return {
    track: () => track,
    /** True once laps have shown that the track fits, and where its mini-sectors end. */
    isConfirmed: () => lapsWanted.length < LAPS_FOR_ENDS.length,

    /** Takes a car's timing mark, which waits until the positions reach its time. */
    add: (number, mark) => {
      if (mark.at - positions.newestAt() < POSITIONS_GONE_MS) waiting.push({number, mark});
      else runsOfCars.delete(number);
    },

    catchUp: () => {
      while (waiting.length > 0 && waiting[0].mark.at <= positions.newestAt()) {
        const {number, mark} = waiting.shift();
        runsOf(number)(mark);
      }
    },
  };
};
