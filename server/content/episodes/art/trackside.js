/* An endless straight and its sky. The cars stay near x = 0, and the world slides back past them. */
import {
  BLUE,
  fillDiscs,
  fillShapes,
  GOLD,
  HEIGHT,
  INK,
  mix,
  RED,
  shaded,
  WHITE,
  WIDTH,
} from './ink.js';
import {scatter, times} from './motion.js';

export const HALF_TRACK_M = 6;
const WALL_M = 15;
const FAR_M = 3000;
const SIDES = [-1, 1];
// The sheet is tilted in some shots, so the backdrop reaches past its edges.
const BLEED = 160;
const SKY_ROUND = 3600;

const SKY = ['#1F6FEB', '#BDEBFF'];
const GRASS = '#58C06A';
const TARMAC = '#62678A';
const CROWD = [GOLD, WHITE, RED, '#5CD6FF'];

const wrap = (value, span) => ((value % span) + span) % span;

const drawCloud = (pen, x, y, seed) => {
  const puffs = times(6, index => {
    const radius =
      (26 + 52 * Math.sin(((index + 0.5) * Math.PI) / 6)) * (0.7 + scatter(seed, index) / 2);
    return [x + (index - 2.5) * 58, y - radius * 0.75, radius];
  });
  fillDiscs(pen, '#C5DCFF', puffs);
  fillDiscs(
    pen,
    WHITE,
    puffs.map(([left, top, radius]) => [left + 6, top - 12, radius * 0.9]),
  );
};

const drawHills = (pen, {horizon, pan}, colour, height, seed) => {
  const ridge = times(41, index => {
    const x = index * 40 - BLEED;
    const along = (x + pan) / 230 + seed;
    return [x, horizon - height * (1.3 + Math.sin(along) * 0.6 + Math.sin(along * 2.3) * 0.3)];
  });
  fillShapes(pen, colour, [[...ridge, [WIDTH + BLEED, horizon + 2], [-BLEED, horizon + 2]]]);
};

const drawDistance = (pen, camera) => {
  const {horizon, pan} = camera;
  const sky = pen.createLinearGradient(0, horizon - 420, 0, horizon);
  SKY.forEach((colour, index) => sky.addColorStop(index, colour));
  pen.fillStyle = sky;
  pen.fillRect(-BLEED, -BLEED, WIDTH + 2 * BLEED, horizon + BLEED);
  for (let seed = 0; seed < 6; seed++) {
    drawCloud(
      pen,
      wrap(seed * 600 - pan, SKY_ROUND) - 400,
      horizon - 50 - scatter(seed) * 130,
      seed,
    );
  }
  drawHills(pen, camera, '#86B4F0', 52, 0);
  drawHills(pen, camera, '#4FA8A0', 22, 4);
  pen.fillStyle = GRASS;
  pen.fillRect(-BLEED, horizon, WIDTH + 2 * BLEED, HEIGHT + BLEED - horizon);
};

/** A strip from `fromX` to `toX`, between two `[y, z]` edges. */
export const strip = (fromX, toX, near, far) => [
  [fromX, ...near],
  [toX, ...near],
  [toX, ...far],
  [fromX, ...far],
];

export const fillInWorld = ({pen, camera}, colour, shapes) =>
  fillShapes(pen, colour, shapes.map(camera.projectShape));

/** What `make(x, side, id)` gives every `stepM` metres, on both sides, within `reachM` of the cars. */
const alongTrack = (travelled, stepM, reachM, make) => {
  const first = Math.floor((travelled - reachM) / stepM);
  const ids = times(Math.ceil((2 * reachM) / stepM), index => first + index);
  return SIDES.flatMap(side => ids.map(id => make(id * stepM - travelled, side, id)));
};

const drawStraight = view => {
  const edge = (fromX, toX, side, [nearY, nearZ], [farY, farZ]) =>
    strip(fromX, toX, [nearY, side * nearZ], [farY, side * farZ]);
  const ribbon = (colour, ...edges) =>
    fillInWorld(
      view,
      colour,
      SIDES.map(side => edge(-FAR_M, FAR_M, side, ...edges)),
    );
  const dashes = (colour, [lengthM, stepM], ...edges) =>
    fillInWorld(
      view,
      colour,
      alongTrack(view.travelled, stepM, 150, (x, side) => edge(x, x + lengthM, side, ...edges)),
    );

  const kerb = [
    [0, HALF_TRACK_M],
    [0, HALF_TRACK_M + 1.3],
  ];
  const wall = [
    [0, WALL_M],
    [1.1, WALL_M],
  ];
  dashes(shaded(GRASS, 0.12), [12, 24], kerb[1], wall[0]);
  fillInWorld(view, TARMAC, [strip(-FAR_M, FAR_M, [0, -HALF_TRACK_M], [0, HALF_TRACK_M])]);
  ribbon(shaded(TARMAC, 0.14), [0, 0.6], [0, 3.2]);
  ribbon(WHITE, ...kerb);
  dashes(RED, [4, 8], ...kerb);

  const seat = row => [1.1 + row * 0.62, WALL_M + 9 + row];
  ribbon('#39407E', wall[0], seat(0));
  ribbon('#39407E', seat(0), seat(6));
  CROWD.forEach((colour, row) => {
    const fans = alongTrack(view.travelled, 6, 110, (x, side, id) => {
      const at = Math.floor(scatter(id, row) * 4);
      return edge(x + row * 1.5, x + row * 1.5 + 2.6, side, seat(at + 0.7), seat(at + 1.15));
    });
    fillInWorld(view, mix(colour, '#39407E', 0.25), fans);
  });
  ribbon(INK, seat(5), seat(6));
  ribbon('#EEF2FF', seat(6), seat(7));
  dashes('#EEF2FF', [0.4, 24], seat(0), seat(6));
  ribbon('#EEF2FF', ...wall);
  dashes(BLUE, [12, 24], ...wall);
};

/** `view` is `{pen, camera, travelled}`, the last in metres. */
export const drawTrackside = view => {
  drawDistance(view.pen, view.camera);
  drawStraight(view);
};
