/* A pass: the two drivers face off, and then the move plays out, in slow motion at its height. */
import {drawCircuit, drawOrder, drawShout} from './captions.js';
import {drawGlare} from './drivers.js';
import {focusLines, rush, sparks} from './effects.js';
import {HEIGHT, INK, placed, strokeLines, trace, WHITE, WIDTH} from './ink.js';
import {letter} from './lettering.js';
import {racer} from './models.js';
import {between, easeInOut, easeOut, linger, progress} from './motion.js';
import {drawShot} from './shot.js';

const FACE_OFF_S = 1.6;
const SLOW_MOTION = [0.36, 0.68];
// prettier-ignore
const BOLT = [[730, -10], [650, 300], [700, 320], [580, 470], [615, 490], [550, HEIGHT + 10]];

// The camera's first and last angles, taken in turn so that no two passes in a row look alike.
const MOVES = [
  {yaw: [150, 48], pitch: [12, 16], roll: [5, -5]},
  {yaw: [22, 105], pitch: [8, 22], roll: [-6, 3]},
  {yaw: [100, 30], pitch: [38, 9], roll: [0, -6]},
];

const drawFaceOff = (pen, {t, cars}) => {
  cars.forEach((car, index) => {
    const side = index ? 1 : -1;
    const edge = index * WIDTH;
    const x = WIDTH / 2 + side * (between(900, 350, easeOut(progress(t, 0, 0.45))) - t * 14);
    pen.save();
    pen.beginPath();
    trace(pen, [[edge, -10], ...BOLT, [edge, HEIGHT + 10]]);
    pen.clip();
    placed(pen, {x: edge, flip: side > 0}, () => rush(pen, t, car.colour));
    const shine = progress(t, 0.5 + index * 0.4, 1.1 + index * 0.4);
    placed(pen, {x, y: 385, scale: 1.85}, () => drawGlare(pen, car, {flip: side > 0, shine}));
    letter(pen, car.name, {x, y: 146, size: 68, room: 500});
    pen.restore();
  });
  strokeLines(pen, INK, 26, [BOLT]);
  strokeLines(pen, WHITE, 12, [BOLT]);
  drawShout(pen, 'vs', t - 0.35, {y: 385, size: 130});
};

const drawMove = (pen, {t, index, cars: [passer, passed]}, share) => {
  const {yaw, pitch, roll} = MOVES[index % MOVES.length];
  const done = linger(share);
  const lead = between(-6.4, 6.4, done);
  const pulledOut = easeInOut(progress(share, 0, 0.14));
  const slow = share > SLOW_MOTION[0] && share < SLOW_MOTION[1];
  drawShot(pen, {
    target: [0, 0.6, 0],
    yaw: between(...yaw, done),
    pitch: between(...pitch, done),
    roll: between(...roll, done),
    distance: 8 + Math.abs(lead) * 0.62,
    travelled: done * 130,
    cars: [
      {...racer(passer), x: lead / 2, z: between(0.2, 1.3, pulledOut)},
      {...racer(passed), x: -lead / 2, z: -1.3},
    ],
    backdrop: slow ? () => rush(pen, t, passer.colour) : undefined,
    trail: view => view.number === passer.number && sparks(view, t),
  });
  if (!slow) focusLines(pen, t);
};

export const drawOvertake = (pen, scene) => {
  const {t, seconds, cars, position, place, track} = scene;
  const passedAtS = between(FACE_OFF_S, seconds, SLOW_MOTION[1] - 0.1);
  if (t < FACE_OFF_S) drawFaceOff(pen, scene);
  else drawMove(pen, scene, progress(t, FACE_OFF_S, seconds));
  if (t >= FACE_OFF_S && track && place !== null) {
    drawCircuit(pen, track, {x: WIDTH - 180, y: 105, width: 140, height: 110, place});
  }
  drawOrder(pen, {...scene, cars: t < passedAtS ? cars.toReversed() : cars});
  drawShout(pen, `${cars[0].name} P${position}!`, t - passedAtS, {size: 96, y: 160});
};
