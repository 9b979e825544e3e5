/*
 * Where the drivers' codes go, so that those of a train of cars can all be read. Each label takes
 * one of a fixed set of slots around its dot, and keeps it until another is clearly better.
 */

export const LABEL = {width: 29, height: 14};

const DOT_SIZE = 13;
const BESIDE = (LABEL.width + DOT_SIZE) / 2 + 3;
const COLUMNS = [BESIDE, -BESIDE, 0, BESIDE + LABEL.width, -BESIDE - LABEL.width];
const ROWS = [0, -1, 1, -2, 2, -3, 3, -4, 4].map(row => row * (LABEL.height + 2));
// Costs, as square points of overlap: of each point away from the dot, of changing slots, of each
// point of the glide there, and of a tether that strikes through another label.
const DISTANCE_COST = 1.5;
const MOVE_COST = 60;
const GLIDE_COST = 1;
const STRIKE_COST = 30;
const LABEL_WEIGHT = 16;
const EDGE_WEIGHT = 40;
// A label heading for the map's edge moves before it gets there.
const EDGE_MARGIN = 3;
const TRACK_SIZE = 5;

/** The offsets from a dot at which its label can be, nearest first. */
export const SLOTS = COLUMNS.flatMap(x => ROWS.map(y => ({x, y})))
  .filter(({x, y}) => x !== 0 || y !== 0)
  .map(({x, y}) => ({x, y, cost: Math.hypot(0.6 * x, y) * DISTANCE_COST}))
  .sort((a, b) => a.cost - b.cost);

const REACH = Math.max(...COLUMNS) + LABEL.width;

const overlapOf = (x, y, box) => {
  'worklet';
  const across = (LABEL.width + box.width) / 2 - Math.abs(x - box.x);
  const down = (LABEL.height + box.height) / 2 - Math.abs(y - box.y);
  if (across <= 0 || down <= 0) return 0;
  return Math.min(across, LABEL.width, box.width) * Math.min(down, LABEL.height, box.height);
};

/** The cost of a box to the label of `dot` at a point. To spoil another label is the worst. */
const clashOf = (dot, x, y, box) => {
  'worklet';
  if (!box.isLabel) return overlapOf(x, y, box);
  const isStruck =
    Math.abs((x + dot.x) / 2 - box.x) < box.width / 2 &&
    Math.abs((y + dot.y) / 2 - box.y) < box.height / 2;
  return LABEL_WEIGHT * overlapOf(x, y, box) + (isStruck ? STRIKE_COST : 0);
};

/** What a dot's label should not cover: other labels, dots and the track, as far as it can reach. */
const obstaclesNear = (dot, {dots, labels, trackPoints}) => {
  'worklet';
  const boxes = [];
  const add = (x, y, width, height, isLabel = false) => {
    if (Math.abs(x - dot.x) < REACH && Math.abs(y - dot.y) < REACH)
      boxes.push({x, y, width, height, isLabel});
  };
  for (const other of dots) {
    add(other.x, other.y, DOT_SIZE, DOT_SIZE);
    const slot = other !== dot && SLOTS[labels[other.number]];
    if (!slot) continue;
    // A label takes up all that it will pass over, as seen from `dot`.
    const across = other.ahead.x - dot.ahead.x;
    const down = other.ahead.y - dot.ahead.y;
    const x = other.x + slot.x + across / 2;
    const y = other.y + slot.y + down / 2;
    add(x, y, LABEL.width + Math.abs(across), LABEL.height + Math.abs(down), true);
  }
  for (const point of trackPoints) add(point.x, point.y, TRACK_SIZE, TRACK_SIZE);
  return boxes;
};

/**
 * The index of the slot where the label of `dot` hides least. `map` is `{size, dots, labels,
 * trackPoints}`, all on screen; `labels` holds the slots taken so far, by car number. A dot's
 * `ahead` is how far it will move before this label can change slots again.
 */
export const bestSlot = (dot, map) => {
  'worklet';
  const {width, height} = map.size;
  const whole = {
    x: width / 2,
    y: height / 2,
    width: width - 2 * EDGE_MARGIN,
    height: height - 2 * EDGE_MARGIN,
  };
  const taken = map.labels[dot.number];
  // A car that is out of view would otherwise send its label in alone.
  if (dot.x < 0 || dot.y < 0 || dot.x > width || dot.y > height) return 0;

  const boxes = obstaclesNear(dot, map);
  const costOf = index => {
    const x = dot.x + SLOTS[index].x;
    const y = dot.y + SLOTS[index].y;
    const cutOff = LABEL.width * LABEL.height - overlapOf(x, y, whole);
    const from = SLOTS[taken ?? index];
    const glide = Math.hypot(SLOTS[index].x - from.x, SLOTS[index].y - from.y);
    let cost = SLOTS[index].cost + EDGE_WEIGHT * cutOff + GLIDE_COST * glide;
    for (let each = 0; each < boxes.length; each++) cost += clashOf(dot, x, y, boxes[each]);
    return cost;
  };

  let best = taken;
  let least = taken === undefined ? Infinity : costOf(taken) - MOVE_COST;
  for (let index = 0; index < SLOTS.length && SLOTS[index].cost < least; index++) {
    const cost = costOf(index);
    if (cost < least) best = index;
    least = Math.min(least, cost);
  }
  return best;
};
