/* The scenes of the front three: the start, the running order, interruptions and the finish. */
import {drawOrder, drawShout} from './captions.js';
import {focusLines, sparks, speedLines, tyreSmoke} from './effects.js';
import {
  fillDiscs,
  fillShapes,
  GOLD,
  HEIGHT,
  INK,
  lit,
  placed,
  RED,
  strokeLines,
  WHITE,
  WIDTH,
} from './ink.js';
import {racer, safetyCar} from './models.js';
import {between, easeInOut, easeOut, linger, progress, times} from './motion.js';
import {drawShot} from './shot.js';
import {drawTrackside, fillInWorld, HALF_TRACK_M, strip} from './trackside.js';

const LIGHTS = 5;
const LIGHT_EVERY_S = 0.45;
const LIGHTS_OUT_S = 3.1;
const FLAG_SQUARE = 44;

/** Cars one behind another, on alternate sides of the track's middle. */
const inLine = (models, {gapM, asideM}) =>
  models.map((model, index) => ({...model, x: -index * gapM, z: index % 2 ? -asideM : asideM}));

const drawLights = (pen, t) =>
  placed(pen, {x: WIDTH / 2, y: 170}, () => {
    const lamps = (count, radius, shift = 0) =>
      times(count, index => [(index - 2) * 104 - shift, -shift, radius]);
    const count = Math.min(LIGHTS, Math.floor(t / LIGHT_EVERY_S));
    strokeLines(pen, INK, 124, [lamps(LIGHTS)]);
    fillDiscs(pen, lit(INK, 0.16), lamps(LIGHTS, 42));
    if (t >= LIGHTS_OUT_S) return;
    fillDiscs(pen, RED, lamps(count, 42));
    fillDiscs(pen, lit(RED, 0.7), lamps(count, 11, 15));
  });

/** A waving flag, with squares of `colours` in turn. */
const drawFlag = (pen, t, colours) => {
  const corner = (column, row) => [
    column * FLAG_SQUARE,
    row * FLAG_SQUARE + Math.sin(column * 0.9 - t * 9) * column * 3.5,
  ];
  placed(pen, {x: 70, y: 130, angle: Math.sin(t * 4.5) * 0.08 + 0.1}, () => {
    strokeLines(pen, INK, 14, [
      [
        [-4, -8],
        [-4, 420],
      ],
    ]);
    for (let square = 0; square < 20; square++) {
      const [column, row] = [square % 5, Math.floor(square / 5)];
      const corners = [
        corner(column, row),
        corner(column + 1, row),
        corner(column + 1, row + 1),
        corner(column, row + 1),
      ];
      fillShapes(pen, colours[square % colours.length], [corners]);
    }
  });
};

/** A standing start has lights and wheelspin. A race that begins from the pit lane just rolls away. */
export const drawGrid = (pen, scene) => {
  const {t, seconds, standing} = scene;
  const away = Math.max(0, t - LIGHTS_OUT_S);
  const travelled = standing ? 9 * away ** 2 : t * 12;
  const cars = inLine(scene.cars.map(racer), {gapM: 5, asideM: 2});
  const swing = easeInOut(t / seconds);
  drawShot(pen, {
    target: [-1, 0.9, 0.8],
    yaw: between(6, 42, swing),
    pitch: between(5, 11, swing),
    distance: between(8.6, 10.5, swing),
    roll: -3 * easeOut(progress(away, 0, 0.5)),
    travelled,
    cars,
    backdrop: view => {
      drawTrackside(view);
      const slot = ({x, z}) =>
        strip(x + 3.2 - travelled, x + 3.45 - travelled, [0, z - 1.3], [0, z + 1.3]);
      if (standing) fillInWorld(view, WHITE, cars.map(slot));
    },
    trail: view => standing && tyreSmoke(view, progress(away, 0, 1.8)),
  });
  drawOrder(pen, scene);
  if (!standing) return;
  if (away < 0.35) return drawLights(pen, t);
  focusLines(pen, t);
  drawShout(pen, 'Go!', away - 0.35, {size: 160, y: 190});
};

export const drawRunning = (pen, scene) => {
  const {t, seconds, index, cars} = scene;
  const fromBehind = index % 2 === 1;
  const swing = easeInOut(t / seconds);
  drawShot(pen, {
    target: [fromBehind ? -9 : -2.4, 0.8, 0.4],
    yaw: fromBehind ? between(165, 135, swing) : between(58, 24, swing),
    pitch: between(15, 8, swing),
    distance: between(13, 10.5, swing),
    roll: fromBehind ? 4 : -4,
    travelled: t * 36,
    cars: inLine(cars.map(racer), {gapM: 6, asideM: 1.3 + Math.sin(t * 1.5) * 0.3}),
    trail: view => sparks(view, t),
  });
  focusLines(pen, t);
  drawOrder(pen, scene);
  drawShout(pen, `${cars[0].name} P1`, t - 1, {size: 96, y: 160, colour: WHITE});
};

const INTERRUPTIONS = {
  sc: {words: 'Safety car', colour: GOLD},
  vsc: {words: 'Virtual safety car', colour: GOLD},
  red: {words: 'Red flag', colour: RED},
};

export const drawInterruption = (pen, scene) => {
  const {t, seconds, kind, cars} = scene;
  const {words, colour} = INTERRUPTIONS[kind];
  const swing = easeInOut(t / seconds);
  const models = [...(kind === 'sc' ? [safetyCar(t)] : []), ...cars.map(racer)];
  drawShot(pen, {
    target: [between(-1.2, -3.6, swing), 1, 0],
    yaw: between(20, 50, swing),
    pitch: between(7, 13, swing),
    distance: between(9, 13.5, swing),
    travelled: kind === 'red' ? 40 * easeOut(t / seconds) : t * 9,
    cars: inLine(models, {gapM: 6.8, asideM: Math.sin(t * 2) * 0.4}),
    backdrop: view => {
      drawTrackside(view);
      pen.fillStyle = `${colour}48`;
      pen.fillRect(0, 0, WIDTH, HEIGHT);
    },
  });
  if (kind === 'red') drawFlag(pen, t, [RED]);
  drawOrder(pen, scene);
  drawShout(pen, words, t - 0.4, {colour, size: 110});
};

const drawFinishLine = (view, x) => {
  const squares = times(4 * HALF_TRACK_M, index => {
    const [from, z] = [x + (index % 2) * 0.5, index / 2 - HALF_TRACK_M];
    return [from, from + 1].map(at => strip(at, at + 0.5, [0, z], [0, z + 0.5]));
  });
  fillInWorld(view, WHITE, [strip(x, x + 2, [0, -HALF_TRACK_M], [0, HALF_TRACK_M])]);
  fillInWorld(view, INK, squares.flat());
};

/** The first car takes the flag alone: the next may be a length or a minute behind. */
export const drawFinish = (pen, scene) => {
  const {t, seconds, cars, winner} = scene;
  const done = linger(t / seconds);
  const past = (2 * t) / seconds - 1;
  const travelled = 55 * past ** 3 + 9 * past;
  drawShot(pen, {
    target: [0.5, 0.75, 0],
    yaw: between(115, 25, done),
    pitch: between(20, 7, done),
    distance: 7.4,
    roll: between(3, -6, done),
    travelled,
    cars: [{...racer(cars[0]), x: 0, z: 0}],
    backdrop: view => {
      drawTrackside(view);
      drawFinishLine(view, 2 - travelled);
      if (Math.abs(past) > 0.4) speedLines(pen, t, '#FFFFFFB0');
    },
    trail: view => sparks(view, t),
  });
  drawFlag(pen, t, [WHITE, INK]);
  drawOrder(pen, scene);
  drawShout(pen, cars[0] === winner ? `${winner.name}!` : 'Finish', t - seconds * 0.45, {x: 770});
};
