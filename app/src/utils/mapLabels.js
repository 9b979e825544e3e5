/*
 * Where the drivers' codes go, so that those of a train of cars can all be read. A label sits
 * square to the track in a lane: 1 and -1 are next to the dot on either side, 2 and -2 beyond.
 */

export const LABEL = {width: 32, height: 15};

const LANES = [1, -1, 2, -2, 3, -3];
const DOT_CLEARANCE = 7;
// Costs, as square points of overlap: of each lane further out, and of changing lanes.
const OUTER_LANE_COST = 45;
const MOVE_COST = 35;

const offsetIn = (lane, normal) => {
  'worklet';
  const depth = Math.abs(normal.x) * LABEL.width + Math.abs(normal.y) * LABEL.height;
  const distance = Math.sign(lane) * (DOT_CLEARANCE + depth * (Math.abs(lane) - 0.5));
  return {x: normal.x * distance, y: normal.y * distance};
};

const overlapOf = (x, y, box) => {
  'worklet';
  const across = (LABEL.width + box.width) / 2 - Math.abs(x - box.x);
  const down = (LABEL.height + box.height) / 2 - Math.abs(y - box.y);
  if (across <= 0 || down <= 0) return 0;
  return Math.min(across, LABEL.width, box.width) * Math.min(down, LABEL.height, box.height);
};

/** How much of a label at a point would be covered by `boxes`, or lie outside the map. */
const hiddenArea = (x, y, boxes, size) => {
  'worklet';
  const map = {x: size.width / 2, y: size.height / 2, width: size.width, height: size.height};
  let area = LABEL.width * LABEL.height - overlapOf(x, y, map);
  for (let index = 0; index < boxes.length; index++) area += overlapOf(x, y, boxes[index]);
  return area;
};

/**
 * Gives each of the dots (`{number, x, y, normal}`, the most important first) the lane where its
 * label is least hidden. Returns `{lane, x, y}` by car number, with x and y counted from the dot.
 */
export const placeLabels = (dots, previous, size) => {
  'worklet';
  const taken = dots.map(({x, y}) => ({x, y, width: DOT_CLEARANCE, height: DOT_CLEARANCE}));
  const labels = {};
  for (const dot of dots) {
    let best = null;
    for (const lane of LANES) {
      const laneCost = Math.abs(lane) * OUTER_LANE_COST;
      if (best && best.cost <= laneCost) break;
      const {x, y} = offsetIn(lane, dot.normal);
      const moveCost = lane === previous[dot.number]?.lane ? 0 : MOVE_COST;
      const cost = laneCost + moveCost + hiddenArea(dot.x + x, dot.y + y, taken, size);
      if (!best || cost < best.cost) best = {lane, x, y, cost};
    }
    labels[dot.number] = best;
    taken.push({x: dot.x + best.x, y: dot.y + best.y, width: LABEL.width, height: LABEL.height});
  }
  return labels;
};
