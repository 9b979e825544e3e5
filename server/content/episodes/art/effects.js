/* Anime's marks of speed and triumph. `t` is seconds into a scene. */
import {CENTRE} from './camera.js';
import {
  BLUE,
  fillDiscs,
  fillShapes,
  GOLD,
  HEIGHT,
  INK,
  lit,
  shaded,
  TURN,
  WHITE,
  WIDTH,
} from './ink.js';
import {band} from './lettering.js';
import {scatter, times} from './motion.js';

const REDRAWS_A_SECOND = 6;
const REACH = 1500;

const outFrom = ([x, y], angle, radius, squash = 1) => [
  x + Math.cos(angle) * radius,
  y + Math.sin(angle) * radius * squash,
];

const flood = (pen, colour) => {
  pen.fillStyle = colour;
  pen.fillRect(-WIDTH, -HEIGHT, 3 * WIDTH, 3 * HEIGHT);
};

/** Needles that close in on the action from the edges. */
export const focusLines = (pen, t, colour = '#FFFFFFB0') => {
  const beat = Math.floor(t * REDRAWS_A_SECOND) % 3;
  for (let index = 0; index < 36; index++) {
    const angle = ((index + scatter(index, beat)) / 36) * TURN;
    const spread = 0.004 + scatter(index, beat + 3) * 0.01;
    const tip = outFrom(CENTRE, angle, 500 + scatter(index, beat + 6) * 180, 0.62);
    fillShapes(pen, colour, [
      [tip, ...[-spread, spread].map(off => outFrom(CENTRE, angle + off, 1000, 0.62))],
    ]);
  }
};

/** Darts that fly from right to left. */
export const speedLines = (pen, t, colour, {count = 14, thickness = 4, seed = 0} = {}) => {
  for (let index = 0; index < count; index++) {
    const length = 300 + scatter(index, seed + 1) * 500;
    const flown = (t * (1 + scatter(index, seed + 2)) + scatter(index, seed + 3)) % 1;
    const x = WIDTH - flown * (WIDTH + length);
    const y = ((index + scatter(index, seed)) / count) * HEIGHT;
    const half = thickness * (0.4 + scatter(index, seed + 4));
    fillShapes(pen, colour, [
      [
        [x, y],
        [x + length * 0.3, y - half],
        [x + length, y],
        [x + length * 0.3, y + half],
      ],
    ]);
  }
};

/** The world falls away, and leaves a rush of one colour. */
export const rush = (pen, t, colour) => {
  flood(pen, shaded(colour, 0.72));
  speedLines(pen, t * 0.6, shaded(colour, 0.52), {count: 7, thickness: 46, seed: 10});
  speedLines(pen, t, shaded(colour, 0.15), {count: 12, thickness: 9, seed: 20});
  speedLines(pen, t, lit(colour, 0.8), {count: 9, thickness: 3});
};

export const sunburst = (pen, t, colour, centre) => {
  flood(pen, colour);
  for (let index = 0; index < 14; index++) {
    const edges = [0, 0.5].map(part =>
      outFrom(centre, ((index + part) / 14) * TURN + t * 0.06, REACH),
    );
    fillShapes(pen, shaded(colour, 0.22), [[centre, ...edges]]);
  }
};

export const glint = (pen, centre, radius) =>
  fillShapes(pen, WHITE, [
    times(8, index => outFrom(centre, (index * TURN) / 8, index % 2 ? radius / 7 : radius)),
  ]);

export const confetti = (pen, t, colours) => {
  for (let index = 0; index < 44; index++) {
    const fallen = (scatter(index, 1) + t * (0.12 + scatter(index, 2) * 0.12)) % 1;
    const centre = [
      scatter(index) * WIDTH + Math.sin(t * 2 + index) * 22,
      fallen * (HEIGHT + 40) - 20,
    ];
    const corners = [0, 1, Math.PI, Math.PI + 1].map(angle =>
      outFrom(centre, angle + t * 3 + index, 12),
    );
    fillShapes(pen, colours[index % colours.length], [corners]);
  }
};

/** Sparks from under the car at the origin of a view. */
export const sparks = ({pen, camera}, t) => {
  for (let index = 0; index < 12; index++) {
    const age = (t * 2.5 + scatter(index)) % 1;
    const at = back => [
      -2.1 - back * 3,
      0.05 + back * scatter(index, 1) * 0.8,
      (scatter(index, 2) - 0.5) * (0.5 + back * 2),
    ];
    const [x, y, z] = at(age + 0.15);
    const dart = [at(age), [x, y + 0.025, z + 0.02], at(age + 0.25), [x, y - 0.025, z - 0.02]];
    fillShapes(pen, index % 3 ? GOLD : WHITE, [camera.projectShape(dart)]);
  }
};

/** Smoke off the rear tyres of the car at the origin of a view, as `amount` runs from 0 to 1. */
export const tyreSmoke = ({pen, camera}, amount) => {
  const puffs = times(10, index => {
    const back = Math.floor(index / 2) * (0.15 + amount);
    const radius = (0.2 + back * 0.1 + scatter(index) * 0.15) * Math.sin(amount * Math.PI);
    const [x, y, scale] = camera.project([-2.1 - back, radius, index % 2 ? 0.95 : -0.95]);
    return [x, y, Math.max(0, radius * scale)];
  });
  fillDiscs(pen, '#B9C2E6', puffs);
  fillDiscs(
    pen,
    WHITE,
    puffs.map(([x, y, radius]) => [x, y - radius * 0.18, radius * 0.82]),
  );
};

/** The slash between scenes. It comes in from -1, hides the picture at 0, and has left by 1. */
export const wipe = (pen, position) => {
  const x = -100 - position * (WIDTH + 400);
  const stripe = (colour, margin) =>
    band(pen, colour, {
      x: x - margin,
      y: HEIGHT / 2,
      width: WIDTH + 200 + 2 * margin,
      height: HEIGHT,
    });
  stripe(WHITE, 150);
  stripe(BLUE, 120);
  stripe(INK, 0);
};
