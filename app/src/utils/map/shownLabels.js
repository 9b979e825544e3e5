/* The labels of a scene, as those who draw them need them. */
import {SLOTS} from './labels';

const SIGN_REACH = {x: 22, y: 10};

/** A car's label on screen, or null. `tether` is its offset from its dot, if it is far from it. */
export const shownLabel = ({spots, labels}, number) => {
  'worklet';
  const label = labels[number];
  if (!label || label.opacity === 0) return null;
  const {x, y, opacity, slot} = label;
  const tether = SLOTS[slot]?.cost > 0 ? {x, y} : null;
  return {x: spots[number].x + x, y: spots[number].y + y, opacity, tether};
};

/** How far the nearest label that shows is from a small sign at a point; 0 or less if it covers it. */
export const roomAround = ({spots, labels}, x, y) => {
  'worklet';
  let room = Infinity;
  for (const number in labels) {
    const label = labels[number];
    if (label.opacity === 0) continue;
    const across = Math.abs(spots[number].x + label.x - x) - SIGN_REACH.x;
    const down = Math.abs(spots[number].y + label.y - y) - SIGN_REACH.y;
    room = Math.min(room, Math.max(across, down));
  }
  return room;
};
