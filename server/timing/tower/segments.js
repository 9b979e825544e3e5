/*
 * The feed's mini-sectors ("Segments"), which carry a status and no time. Here they are numbered
 * from 0 through the lap, and the last one ends at the timing line.
 */

const PERSONAL_BEST = 1;
const OVERALL_BEST = 2;
const STOPPED = 4;
const PIT_LANE = 16;
const SECTORS = [0, 1, 2];
const MOST_PER_SECTOR = 20;

/** A grid lies within this many mini-sectors before the line. */
export const GRID_MINI_SECTORS = 4;

export const isInPitLane = status => (status & PIT_LANE) !== 0;

export const colourOf = status => {
  if (!status || isInPitLane(status)) return 'none';
  if (status & OVERALL_BEST) return 'purple';
  return status & PERSONAL_BEST ? 'green' : 'yellow';
};

const isIndex = index => Number.isInteger(index) && index >= 0 && index < MOST_PER_SECTOR;

const countOf = segments => {
  let count = 0;
  for (const key in segments) {
    if (isIndex(+key) && Number.isInteger(segments[key]?.Status)) count = Math.max(count, +key + 1);
  }
  return count;
};

/** How many mini-sectors a lap has, and at which one each sector starts. */
export const createLayout = () => {
  const counts = [0, 0, 0];
  const layout = {
    count: 0,
    starts: [0, 0, 0],

    /** Returns true if the layout changed. It stays unknown until one update spans a whole lap. */
    observe: sectors => {
      let spansLap = true;
      for (const sector of SECTORS) {
        const count = countOf(sectors[sector]?.Segments);
        counts[sector] = Math.max(counts[sector], count);
        spansLap &&= count > 0;
      }
      const count = counts[0] + counts[1] + counts[2];
      if (count === layout.count || (layout.count === 0 && !spansLap)) return false;
      layout.count = count;
      layout.starts = [0, counts[0], counts[0] + counts[1]];
      return true;
    },
  };
  return layout;
};

// A purple mini-sector turns green when another car beats it, wherever its own car is by then.
const isCrossing = (before, status) => status !== before && !(before & OVERALL_BEST);

/**
 * Applies an update to a car's `statuses`, and returns the mini-sector that it shows the car to
 * have just completed, or -1.
 */
export const applySegments = (statuses, sectors, layout) => {
  let reached = -1;
  let cleared = false;
  for (const sector of SECTORS) {
    const segments = sectors[sector]?.Segments;
    for (const key in segments) {
      const status = segments[key]?.Status;
      if (!isIndex(+key) || !Number.isInteger(status)) continue;
      const index = layout.starts[sector] + +key;
      const before = statuses[index];
      statuses[index] = status & STOPPED ? 0 : status;
      if (status === 0) cleared ||= before !== 0;
      else if (statuses[index] && isCrossing(before, status)) reached = Math.max(reached, index);
    }
  }
  // The feed sends only changes. A lap's first mini-sector often keeps its colour from the lap
  // before, and then the clearing of all the others is the only sign that it was crossed.
  return cleared ? statuses.findLastIndex(Boolean) : reached;
};
