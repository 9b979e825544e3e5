import {median} from '../maths.js';
import {valueAt} from './trail.js';

export const roundShare = share => Math.round(share * 1e5) / 1e5;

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

    /** The share of the lap at which each ends, or null until all are known and in order. */
    ends: () => {
      if (count === 0 || samples.some(places => places.length === 0)) return null;
      const ends = [...samples.map(places => roundShare(median(places))), 1];
      return ends.every((end, index) => end > (ends[index - 1] ?? 0)) ? ends : null;
    },
  };
};

/** The fields of a Track that follow from its mini-sector ends. */
export const sectorsOf = (ends, {starts}) => ({
  sectorBounds: [ends[starts[1] - 1], ends[starts[2] - 1], 1],
  miniSectorCount: ends.length,
  miniSectorEnds: ends,
});
