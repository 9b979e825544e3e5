/* Drivers keep their helmets on, so that none is anybody's likeness. */
import {Path2D} from '@napi-rs/canvas';
import {glint} from './effects.js';
import {fillDiscs, INK, lit, placed, shaded, strokeLines, trimOn, WHITE} from './ink.js';
import {letter} from './lettering.js';

const VISOR = '#1B2150';

const paths = shapes =>
  Object.fromEntries(Object.entries(shapes).map(([name, data]) => [name, new Path2D(data)]));

const PROFILE = paths({
  shoulders: 'M-170 220C-165 130-110 92-60 70L40 84C80 110 120 150 128 220Z',
  collar: 'M-78 56L50 76L54 108C10 122-50 112-88 88Z',
  shell:
    'M-96 24C-110-44-68-98 0-98C55-98 88-62 96-20L110 44C112 62 102 76 82 80L22 88C-20 88-60 76-86 60Z',
  stripe:
    'M78-60C20-78-50-60-100-4L-98-30C-60-78 10-96 60-80ZM108 36C60 50 10 42-24 22C10 56 60 64 110 52Z',
  shade: 'M-99-6C-70 46 10 76 108 62C104 72 96 78 82 80L22 88C-20 88-60 76-86 60L-96 24Z',
  visor: 'M-14-32C20-44 62-46 91-40L104 16C70 26 26 20-6 2C-18-6-24-24-14-32Z',
  sheen: 'M72-41L88-39L100 13L90 17ZM4-35L16-38L6 5L-4-1Z',
  eye: 'M24-24L78-4C62 10 34 8 24-24Z',
});

const FRONT = paths({
  suit: 'M-34-104H34L38-44L34 0H8L0-38L-8 0H-34L-38-44Z',
  belt: 'M-37-58H37L38-46H-38Z',
  boots: 'M-36-14H-7V0H-44ZM36-14H7V0H44Z',
  shell: 'M0-212C40-212 62-184 62-150C62-118 44-94 0-94C-44-94-62-118-62-150C-62-184-40-212 0-212Z',
  stripe: 'M-13-209H13L8-178H-8Z',
  shade: 'M-60-134C-40-106 40-106 60-134C54-110 36-96 0-96C-36-96-54-110-60-134Z',
  visor:
    'M-50-170C-20-178 20-178 50-170C56-150 50-134 40-130C14-124-14-124-40-130C-50-134-56-150-50-170Z',
  smile: 'M-34-144Q-22-166-10-144M10-144Q22-166 34-144',
  cup: 'M-28-78H28C28-44 18-34 6-28V-10H18V2H-18V-10H-6V-28C-18-34-28-44-28-78Z',
  handles: 'M-28-68C-52-70-46-42-20-40M28-68C52-70 46-42 20-40',
});

const outline = (pen, path, colour = INK) =>
  Object.assign(pen, {strokeStyle: colour, lineWidth: 5}).stroke(path);
const paint = (pen, path, colour) => Object.assign(pen, {fillStyle: colour}).fill(path);
const ink = (pen, path, colour) => {
  paint(pen, path, colour);
  outline(pen, path);
};

const drawHelmet = (pen, {shell, stripe, shade, visor}, colour) => {
  paint(pen, shell, colour);
  paint(pen, stripe, trimOn(colour));
  paint(pen, shade, shaded(colour));
  outline(pen, shell);
  ink(pen, visor, VISOR);
};

/** A close-up that glares to the right, or with `flip` to the left. `shine` runs from 0 to 1. */
export const drawGlare = (pen, {colour, number}, {flip, shine}) => {
  placed(pen, {flip, angle: flip ? -0.08 : 0.08}, () => {
    ink(pen, PROFILE.shoulders, shaded(colour, 0.2));
    ink(pen, PROFILE.collar, VISOR);
    drawHelmet(pen, PROFILE, colour);
    paint(pen, PROFILE.sheen, lit(VISOR, 0.25));
    paint(pen, PROFILE.eye, WHITE);
    fillDiscs(pen, VISOR, [[56, -8, 8]]);
    glint(pen, [92, -36], 52 * Math.sin(shine * Math.PI));
  });
  letter(pen, number, {x: flip ? 54 : -54, y: 6, size: 36, colour: trimOn(colour), inked: false});
};

/** A small driver who stands on the origin and waves a cup of `metal`. */
export const drawCheer = (pen, {colour, number}, {metal, wave}) => {
  const hands = [
    [-82, -112 + wave * 12],
    [92, -130 - wave * 10],
  ];
  const arms = hands.map(([x, y]) => [
    [Math.sign(x) * 28, -88],
    [x * 0.75, -92],
    [x, y],
  ]);
  strokeLines(pen, INK, 30, arms);
  strokeLines(pen, shaded(colour, 0.15), 20, arms);
  ink(pen, FRONT.suit, colour);
  ink(pen, FRONT.belt, trimOn(colour));
  ink(pen, FRONT.boots, VISOR);
  letter(pen, number, {y: -76, size: 24, colour: trimOn(colour), inked: false});
  drawHelmet(pen, FRONT, colour);
  outline(pen, FRONT.smile, WHITE);
  placed(pen, {x: hands[1][0], y: hands[1][1] + 8, angle: 0.25 + wave * 0.1}, () => {
    outline(pen, FRONT.handles);
    ink(pen, FRONT.cup, metal);
    glint(pen, [-12, -62], 14 + wave * 6);
  });
  fillDiscs(
    pen,
    INK,
    hands.map(hand => [...hand, 16]),
  );
  fillDiscs(
    pen,
    WHITE,
    hands.map(hand => [...hand, 11]),
  );
};
