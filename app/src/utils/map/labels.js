/*
 * Where the drivers' codes go. A label rides beside its dot, square to the track, so that those of
 * cars in line run parallel and none lies on the road. A key car is always named, further out if need
 * be. Any other is named only while its label is clear of everything and plainly its own.
 *
 * A spot is a dot on screen: `{number, x, y, left, aheadX, aheadY}`. `left` is the unit vector across the track
 * there, and the last two are how far the dot will have moved when it next looks for a slot.
 */
import {LABEL_HEIGHT} from './roles';

const GAP = 2;
const STEP_OUT = LABEL_HEIGHT + 3;
// The distance to the nearest other dot, in points, at which a car gains its name and loses it.
const ROOM_TO_NAME = 12;
const ROOM_TO_KEEP = 8;
// Cars bunch in every corner, so that distance is averaged over a few seconds.
const ROOM_MEMORY = 0.15;
const MOST_ROOM = 30;
// Turns for which a label stays away once it has had to go.
const REST_TURNS = 8;
const OTHER_DOT = {size: 20, width: 0, layer: 0};

// Costs, as square points of overlap.
const CLEAR_UNDER = 6;
const STAYS_UNDER = 60;
const MOVE_COST = 50;
const TRACK_MARK_COST = 6;
const LABEL_WEIGHT = 3;
const CUT_OFF_WEIGHT = 4;

/** `side` is 1 for the left; `out` counts steps away from the track, and `along` labels along it. */
export const SLOTS = [
  [0, 0, 0],
  [1, 0, 55],
  [0, 1, 70],
  [0, -1, 70],
  [1, 1, 110],
  [1, -1, 110],
  [2, 0, 110],
].flatMap(([out, along, cost]) => [1, -1].map(side => ({side, out, along, cost})));
const NEAR_SLOTS = 2;
const FAST_LAP_SLOTS = 4;

/** The offset of a label's middle from its dot. `clear` is the track's half width. */
export const offsetOf = ({left}, {side, out, along}, {size, width}, clear) => {
  'worklet';
  // To the edge of the oval that fills the label: its corners are empty.
  const across = Math.hypot(left.x * width, left.y * LABEL_HEIGHT) / 2;
  const away = side * (Math.max(size / 2, clear) + GAP + across + out * STEP_OUT);
  const on = along * (Math.abs(left.y) * width + Math.abs(left.x) * LABEL_HEIGHT + GAP);
  return {x: left.x * away - left.y * on, y: left.y * away + left.x * on};
};

/** The area shared by a label and a box whose middle is at `x`, `y` from its own. */
const overlapOf = (width, x, y, boxWidth, boxHeight) => {
  'worklet';
  const across = (width + boxWidth) / 2 - Math.abs(x);
  const down = (LABEL_HEIGHT + boxHeight) / 2 - Math.abs(y);
  if (across <= 0 || down <= 0) return 0;
  return Math.min(across, width, boxWidth) * Math.min(down, LABEL_HEIGHT, boxHeight);
};

/** The dots and labels that a spot's label must keep off, each with its movement as seen from it. */
const obstaclesOf = (spot, {spots, labels, needs}) => {
  'worklet';
  const own = needs[spot.number];
  const reach = (own.isKey ? 3 : 2) * own.width + 2 * MOST_ROOM;
  const boxes = [];
  let room = MOST_ROOM;
  for (const other of spots) {
    const x = other.x - spot.x;
    const y = other.y - spot.y;
    if (other === spot || Math.abs(x) > reach || Math.abs(y) > reach) continue;
    room = Math.min(room, Math.hypot(x, y));
    const {size, width, layer, isKey} = needs[other.number] ?? OTHER_DOT;
    const dx = other.aheadX - spot.aheadX;
    const dy = other.aheadY - spot.aheadY;
    boxes.push({x, y, dx, dy, width: size, height: size, weight: 1});
    const label = labels[other.number];
    if (label && label.slot !== null && (isKey || layer >= own.layer)) {
      const [height, weight] = [LABEL_HEIGHT + 1, LABEL_WEIGHT];
      boxes.push({
        x: x + label.goal.x,
        y: y + label.goal.y,
        dx,
        dy,
        width: width + 1,
        height,
        weight,
      });
    }
  }
  return {boxes, room};
};

/** How much of a label at an offset is hidden or cut off, now or by its next turn. */
const clashOf = (spot, offset, width, boxes, box) => {
  'worklet';
  const middleX = box.width / 2 - spot.x - offset.x;
  const middleY = box.height / 2 - spot.y - offset.y;
  const inside = Math.min(
    overlapOf(width, middleX, middleY, box.width, box.height),
    overlapOf(width, middleX - spot.aheadX, middleY - spot.aheadY, box.width, box.height),
  );
  let clash = CUT_OFF_WEIGHT * (width * LABEL_HEIGHT - inside);
  for (let index = 0; index < boxes.length; index++) {
    const other = boxes[index];
    const x = other.x - offset.x;
    const y = other.y - offset.y;
    clash +=
      other.weight *
      Math.max(
        overlapOf(width, x, y, other.width, other.height),
        overlapOf(width, x + other.dx, y + other.dy, other.width, other.height),
      );
  }
  return clash;
};

/** How many of the track's marks a label would cover. */
const marksUnder = (x, y, width, {marks, fit}) => {
  'worklet';
  const middleX = (x - fit.left) / fit.scale;
  const middleY = (fit.top - y) / fit.scale;
  const reachX = (width / 2 + GAP) / fit.scale;
  const reachY = (LABEL_HEIGHT / 2 + GAP) / fit.scale;
  let count = 0;
  for (let index = 0; index < marks.length; index++) {
    const mark = marks[index];
    const across = mark.x - middleX;
    if (across < reachX && across > -reachX && Math.abs(mark.y - middleY) < reachY) count++;
  }
  return count;
};

/**
 * A spot's next `{slot, room, rest}`, where `slot` indexes SLOTS or is null for no label. `map` is
 * `{spots, labels, needs, marks, fit, box, clear}`; `labels` has what each car last chose.
 */
export const chooseSlot = (spot, map) => {
  'worklet';
  const need = map.needs[spot.number];
  const before = map.labels[spot.number];
  const taken = before?.slot ?? null;
  const near = obstaclesOf(spot, map);
  const room = before ? before.room + (near.room - before.room) * ROOM_MEMORY : near.room;
  const rest = Math.max(0, (before?.rest ?? 0) - 1);
  const none = {slot: null, room, rest: taken === null ? rest : REST_TURNS};

  const isInView = spot.x > 0 && spot.y > 0 && spot.x < map.box.width && spot.y < map.box.height;
  const hasRoom = taken === null ? rest === 0 && room > ROOM_TO_NAME : room > ROOM_TO_KEEP;
  if (!isInView || !(need.isKey || need.insists || hasRoom)) return none;

  let best = {slot: null, cost: Infinity};
  const count = need.insists ? FAST_LAP_SLOTS : NEAR_SLOTS;
  for (let slot = 0; slot < (need.isKey ? SLOTS.length : count); slot++) {
    let cost = SLOTS[slot].cost + (taken === null || slot === taken ? 0 : MOVE_COST);
    if (cost >= best.cost) continue;
    const offset = offsetOf(spot, SLOTS[slot], need, map.clear);
    const clash = clashOf(spot, offset, need.width, near.boxes, map.box);
    if (!need.isKey && clash > (slot === taken ? STAYS_UNDER : CLEAR_UNDER)) continue;
    cost += clash;
    if (cost >= best.cost) continue;
    cost += TRACK_MARK_COST * marksUnder(spot.x + offset.x, spot.y + offset.y, need.width, map);
    if (cost < best.cost) best = {slot, cost};
  }
  return best.slot === null ? none : {slot: best.slot, room, rest: 0};
};
