import {clamp, median} from '../maths.js';
import {valueAt} from './trail.js';

// Two loops may lie so close together that arrival times put them in the wrong order.
const OUT_OF_ORDER_WITHIN = 0.005;
const SHORTEST = 0.0001;
const MOST_UNSEEN = 1 / 4;

export const roundShare = share => Math.round(share * 1e5) / 1e5;

/** Puts ends that were never seen evenly between their neighbours. The last is always known. */
const filledIn = ends =>
  ends.map((end, index) => {
    const from = ends.findLastIndex((each, other) => each !== undefined && other < index);
    const to = ends.findIndex((each, other) => each !== undefined && other > index);
    const start = ends[from] ?? 0;
    return end ?? start + ((ends[to] - start) * (index - from)) / (to - from);
  });

/** Strictly rising ends, or null if that would move one by more than the error in it. */
const inOrder = ends => {
  const ordered = [];
  ends.forEach((end, index) => {
    const latest = 1 - (ends.length - 1 - index) * SHORTEST;
    ordered.push(roundShare(clamp(end, (ordered.at(-1) ?? 0) + SHORTEST, latest)));
  });
  const isNear = (end, index) => Math.abs(end - ends[index]) < OUT_OF_ORDER_WITHIN;
  return ordered.every(isNear) ? ordered : null;
};

/** Collects where cars were when they completed each mini-sector. */
export const createEndSamples = count => {
  const samples = Array.from({length: Math.max(0, count - 1)}, () => []);

  return {
    count,

    addLap: (fitted, crossings) => {
      for (const {miniSector, at} of crossings) {
        const place = valueAt(fitted, 'place', at);
        if (place !== null) samples[miniSector]?.push(place);
      }
    },

    /** The share of the lap at which each ends, or null. `known` ends stand in for unseen ones. */
    ends: known => {
      const unseen = samples.filter(places => places.length === 0);
      if (count === 0 || unseen.length > count * MOST_UNSEEN) return null;
      const standIns = known?.length === count ? known : [];
      const ends = samples.map((places, index) => median(places) ?? standIns[index]);
      return inOrder(filledIn([...ends, 1]));
    },
  };
};

/** The fields of a Track that follow from its mini-sector ends. */
export const sectorsOf = (ends, {starts}) => ({
  sectorBounds: [ends[starts[1] - 1], ends[starts[2] - 1], 1],
  miniSectorCount: ends.length,
  miniSectorEnds: ends,
});
