/* What is written over the action. It keeps to the top, as subtitles take the foot. */
import {fitToBox, pointAt, toScreen} from '../../../../core/track.js';
import {fillDiscs, GOLD, INK, placed, strokeLines, WHITE, WIDTH} from './ink.js';
import {band, letter, widthOf} from './lettering.js';
import {pop, progress} from './motion.js';

const ROW = {y: 54, height: 56};
const SIZE = 34;
const PADDING = 20;
const MARGIN = 36;
const PLATE_WIDTH = 176;

const drawTag = (pen, text, {right = false, y = ROW.y, ground, colour}) => {
  const width = widthOf(pen, text, SIZE) + 2 * PADDING;
  const x = right ? WIDTH - MARGIN - width : MARGIN;
  band(pen, ground, {...ROW, x, y, width});
  letter(pen, text, {x: x + width / 2, y, size: SIZE, colour, inked: false});
  return x + width;
};

export const drawSimulatedMark = pen =>
  drawTag(pen, 'Simulated', {right: true, ground: '#F5A11E', colour: INK});

/** The lap, if there is one, and then `cars` in their order from `position` on. */
export const drawOrder = (pen, {lap, totalLaps, cars, position = 1}) => {
  const left = drawTag(pen, lap ? `Lap ${lap}/${totalLaps}` : 'Grid', {ground: WHITE, colour: INK});
  cars.forEach(({code, colour}, index) => {
    const x = left + 8 + index * (PLATE_WIDTH + 8);
    band(pen, INK, {...ROW, x, width: PLATE_WIDTH});
    band(pen, colour, {...ROW, x, width: 14});
    const at = {x: x + 7 + PLATE_WIDTH / 2, y: ROW.y, room: PLATE_WIDTH - 36};
    letter(pen, `${position + index} ${code}`, {...at, size: SIZE, inked: false});
  });
};

/** Big words that burst in when `t` passes 0. */
export const drawShout = (pen, text, t, {x = WIDTH / 2, y = 170, size = 120, colour = GOLD} = {}) =>
  placed(pen, {x, y, angle: -0.05, scale: t > 0 ? pop(progress(t, 0, 0.3)) : 0}, () =>
    letter(pen, text, {size, colour, room: WIDTH - 360}),
  );

/** The circuit in a box, drawn as far round as `share`, with a dot at `place` if that is known. */
export const drawCircuit = (pen, track, {x, y, width, height, share = 1, place = null}) => {
  const fit = fitToBox(track.outline, {width, height});
  const spot = point => Object.values(toScreen(fit, point));
  const loop = [...track.outline, track.outline[0]];
  const line = loop.slice(0, Math.ceil(loop.length * share)).map(spot);
  const thickness = 3 + height / 40;
  placed(pen, {x, y}, () => {
    strokeLines(pen, INK, thickness * 2.2, [line]);
    strokeLines(pen, WHITE, thickness, [line]);
    if (place === null) return;
    fillDiscs(pen, INK, [[...spot(pointAt(track, place)), 15]]);
    fillDiscs(pen, GOLD, [[...spot(pointAt(track, place)), 11]]);
  });
};
