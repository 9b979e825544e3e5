import {hasSectors} from '../../../core/track.js';
import {createEndSamples, roundShare, sectorsOf} from './ends.js';
import {fitLap, isCleanLap, isNearLength, outlineOf} from './outline.js';
import {isSameLane, pitLaneOf} from './pitLane.js';
import {createRuns} from './runs.js';
import {hasRealLane, isInFeedFrame} from './usable.js';

const LAPS_FOR_OUTLINE = 3;
// More than a field's worth: to go against the known length, or against laps that fitted.
const LAPS_TO_OVERRULE = 30;
// Phones fetch the track again when it changes, so the ends are settled only a few times.
const LAPS_FOR_ENDS = [3, 20, 60];
const ENDS_MOVED_M = 5;
const GUESS_MOVED_M = 40;
const KEPT_PIT_PASSES = 3;
// A known lane gives way to this many passes in a row that agree on another.
const PASSES_TO_OVERRULE = 3;
const AROUND_PIT_LANE = 0.15;
const POSITIONS_GONE_MS = 10_000;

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
  let strayLanes = [];

  const differ = (shares, others, metres) =>
    shares.length !== others?.length ||
    shares.some((share, index) => Math.abs(share - others[index]) * track.lengthM > metres);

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
    if (ends && differ(ends, track.miniSectorEnds, ENDS_MOVED_M)) {
      track = {...track, ...sectorsOf(ends, layout)};
    }
  };

  const useLane = pitLane => {
    const isKnown = hasRealLane(track);
    const agreeing = strayLanes.filter(other => isSameLane(other, pitLane));
    strayLanes = isKnown && !isSameLane(track.pitLane, pitLane) ? [...agreeing, pitLane] : [];
    if (!isKnown || strayLanes.length === PASSES_TO_OVERRULE) track = {...track, pitLane};
  };

  // A pass waits until a lap has shown that the outline fits.
  const usePitPasses = () => {
    for (const pass of lapCount > 0 ? pitPasses.splice(0) : []) {
      const start = track.miniSectorEnds?.[pass.firstMiniSector] ?? -AROUND_PIT_LANE;
      const end = track.miniSectorEnds?.[pass.lastMiniSector] ?? AROUND_PIT_LANE;
      const pitLane = pitLaneOf(track, {...pass, start, end});
      if (pitLane) useLane(pitLane);
    }
  };

  const learnOutline = () => {
    const laps = strayLaps.slice(-LAPS_FOR_OUTLINE);
    const shape = outlineOf(laps.map(lap => lap.trail));
    if (!shape) return;
    const isExpected = !track || (lapCount === 0 && isNearLength(shape.lengthM, track.lengthM));
    if (!isExpected && strayLaps.length < LAPS_TO_OVERRULE) return;
    track = {
      ...shape,
      source: 'learned',
      sectorBounds: [1 / 3, 2 / 3, 1],
      miniSectorCount: layout.count,
      miniSectorEnds: null,
      pitLane: null,
    };
    strayLaps = [];
    restartEnds();
    laps.forEach(useLap);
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
    strayLaps = useLap(lap) ? [] : [...strayLaps, lap].slice(-LAPS_TO_OVERRULE);
    if (strayLaps.length >= LAPS_FOR_OUTLINE) learnOutline();
    usePitPasses();
  };

  // A car in its garage may have no fix, so gaps are no fault here.
  const onPitPass = (number, pass) => {
    const run = positions.trailOf(number, pass.from, pass.to);
    if (run) pitPasses = [...pitPasses, {...pass, trail: run.trail}].slice(-KEPT_PIT_PASSES);
    usePitPasses();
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

    /** A drawing has no sectors. Until positions show them, guessed `ends` (or null) do. */
    guessSectors: ends => {
      if (!ends || !track || isInFeedFrame(track)) return;
      const sectorBounds = sectorsOf(ends, layout).sectorBounds.map(roundShare);
      if (!hasSectors(track) || differ(sectorBounds, track.sectorBounds, GUESS_MOVED_M)) {
        track = {...track, sectorBounds};
      }
    },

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
