/* The cars. No team's own shape or livery: one design, in the team's colour. */
import {
  fillDiscs,
  fillShapes,
  GOLD,
  INK,
  lit,
  placed,
  shaded,
  strokeLines,
  trimOn,
  TURN,
  WHITE,
} from './ink.js';
import {letter} from './lettering.js';
import {times} from './motion.js';
import {decal, flanked, hull, layers, parted, slab, tube} from './solids.js';

const DARK = '#30324A';
const SILVER = '#D5DAE6';
const TYRE_M = 0.38;
const WHEEL_TURNS_A_METRE = 0.05;

const onSide = (side, at) => ({at, right: [side, 0, 0], down: [0, -1, 0]});
const onTop = at => ({at, right: [1, 0, 0], down: [0, 0, 1]});
const onFront = at => ({at, right: [0, 0, -1], down: [0, -1, 0]});

const arcOf = (radius, from, share, steps) =>
  times(steps, step => {
    const angle = (from + (share * step) / steps) * TURN;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });

const wheel = (side, x, width) => {
  const profile = arcOf(TYRE_M, 0, 1, 20).map(([along, up]) => [x + along, TYRE_M + up]);
  return layers(
    slab('dark', profile, {z: side * (1.02 - width / 2), width}),
    decal(onSide(side, [x, TYRE_M, side * 1.02]), ({pen, paints, travelled}) => {
      const turned = side * travelled * WHEEL_TURNS_A_METRE;
      strokeLines(
        pen,
        SILVER,
        2.5,
        [0, 0.5].map(from => arcOf(30, from + turned, 0.36, 8)),
      );
      fillDiscs(pen, paints.body, [[0, 0, 22]]);
      fillDiscs(pen, INK, [[0, 0, 18]]);
      fillDiscs(pen, SILVER, [[0, 0, 5]]);
    }),
  );
};

const axle = (side, x, width) => {
  const wishbone = tube('dark', 0.035, [
    [x - 0.4, 0.48, side * 0.2],
    [x, 0.44, side * 0.66],
    [x + 0.25, 0.42, side * 0.16],
  ]);
  const outwards = [wishbone, wheel(side, x, width)];
  return parted('z', side * 0.62, ...(side > 0 ? outwards : outwards.toReversed()));
};

const helmet = ({pen, camera, paints}) => {
  const [x, y, scale] = camera.project([0.02, 0.8, 0]);
  const facing = (camera.project([1.02, 0.8, 0])[0] - x) / scale;
  const backTurned = camera.eye[0] < -Math.abs(camera.eye[2]);
  placed(pen, {x, y, scale: scale / 100}, () => {
    fillDiscs(pen, INK, [[0, 0, 20]]);
    fillDiscs(pen, shaded(paints.trim, 0.25), [[0, 0, 17.5]]);
    fillDiscs(pen, lit(paints.trim), [[0, -3, 14.5]]);
    const visor = [-10, 10].map(end => [Math.max(-13, Math.min(13, end + facing * 12)), 0]);
    if (!backTurned) strokeLines(pen, INK, 10, [visor]);
  });
};

// prettier-ignore
const sidepod = side => layers(
  hull('body', [[-1.25, 0.12, 0.26, 0.14], [-0.6, 0.12, 0.52, 0.24], [0.2, 0.14, 0.6, 0.25], [0.6, 0.34, 0.58, 0.22]],
    {z: side * 0.5, endPaint: 'ink'}),
  decal(onSide(side, [-0.15, 0.36, side * 0.75]), ({pen, paints, number}) => {
    fillShapes(pen, paints.trim, [[[-side * 10, -7], [-side * 85, 9], [-side * 14, 7]]]);
    letter(pen, number, {x: side * 16, size: 27, colour: paints.trim, inked: false});
  }),
);

// prettier-ignore
const engineCover = layers(
  slab('trim', [[-1.85, 0.5], [-0.7, 0.8], [-0.7, 1.04], [-1.7, 0.92]], {width: 0.02}),
  hull('body', [[-2.05, 0.26, 0.48, 0.12], [-1.3, 0.14, 0.74, 0.28], [-0.6, 0.14, 1.08, 0.34], [-0.25, 0.14, 1.1, 0.34]],
    {pinch: 0.4}),
  decal(onFront([-0.25, 1, 0]), ({pen}) => fillDiscs(pen, INK, [[0, 0, 8]])),
);

// prettier-ignore
const cockpit = layers(
  hull('body', [[-0.3, 0.14, 0.66, 0.31], [0.65, 0.14, 0.68, 0.28], [1.5, 0.22, 0.6, 0.21], [2.1, 0.2, 0.48, 0.17]]),
  decal({...onTop([1.1, 0.64, 0]), right: [1, -0.1, 0]}, ({pen, paints}) =>
    fillShapes(pen, paints.trim, [[[-40, -9], [55, 0], [-40, 9]]])),
  decal(onTop([0.12, 0.67, 0]), ({pen}) => strokeLines(pen, INK, 32, [[[-18, 0], [22, 0]]])),
  flanked(0.2, helmet, side =>
    tube('dark', 0.045, [[-0.28, 0.7, side * 0.27], [0, 0.86, side * 0.27], [0.35, 0.92, side * 0.18], [0.52, 0.91, 0], [0.7, 0.68, 0]])),
);

// prettier-ignore
const frontWing = flanked(
  0.95,
  layers(
    slab('dark', [[2.3, 0.08], [2.95, 0.08], [2.3, 0.15]], {width: 1.9}),
    slab('body', [[2.12, 0.24], [2.5, 0.13], [2.6, 0.14], [2.14, 0.29]], {width: 1.9}),
    hull('trim', [[2.1, 0.2, 0.48, 0.17], [2.6, 0.17, 0.35, 0.13], [2.88, 0.16, 0.23, 0.07]]),
  ),
  side => slab('body', [[2.15, 0.07], [2.95, 0.07], [2.8, 0.24], [2.15, 0.38]], {z: side * 0.96, width: 0.03}),
);

// prettier-ignore
const rearWing = flanked(
  0.56,
  layers(
    hull('dark', [[-2.45, 0.28, 0.42, 0.07], [-2.05, 0.14, 0.46, 0.4]]),
    tube('dark', 0.05, [[-2.1, 0.45, 0], [-2.3, 0.88, 0]]),
    slab('dark', [[-2.45, 0.86], [-2.08, 0.86], [-2.45, 0.92]], {width: 1.1}),
    slab('body', [[-2.66, 1.08], [-2.45, 0.94], [-2.32, 0.95], [-2.62, 1.13]], {width: 1.1}),
  ),
  side => slab('body', [[-2.4, 0.5], [-2.15, 0.5], [-2.06, 1], [-2.68, 1.16], [-2.66, 0.8]], {z: side * 0.57, width: 0.03}),
);

// prettier-ignore
const floor = hull('dark', [[-1.9, 0.07, 0.13, 0.55], [-1.1, 0.07, 0.13, 0.9], [0.6, 0.07, 0.13, 0.88], [1.2, 0.07, 0.13, 0.3]]);

const flank = side =>
  parted(
    'x',
    -1.26,
    axle(side, -1.65, 0.42),
    parted('x', 1, sidepod(side), axle(side, 1.68, 0.36)),
  );
const middle = layers(floor, flanked(0.3, parted('x', -0.27, engineCover, cockpit), flank));
const RACER = parted('x', -2.05, rearWing, parted('x', 2.1, middle, frontWing));

// prettier-ignore
const coupe = layers(
  hull('body', [[-2.3, 0.35, 0.85, 0.85], [-1.5, 0.16, 0.98, 1], [1.3, 0.16, 0.92, 1], [2.05, 0.16, 0.76, 0.95], [2.35, 0.2, 0.6, 0.8]]),
  decal(onFront([2.35, 0.4, 0]), ({pen}) => {
    strokeLines(pen, INK, 20, [[[-26, 4], [26, 4]]]);
    strokeLines(pen, WHITE, 10, [-1, 1].map(side => [[side * 48, -3], [side * 68, -7]]));
  }),
  hull('glass', [[-1.9, 0.9, 0.98, 0.6], [-0.9, 0.85, 1.38, 0.82], [0, 0.85, 1.4, 0.82], [0.9, 0.86, 0.95, 0.72]]),
  hull('body', [[-0.95, 1.34, 1.41, 0.52], [0.05, 1.35, 1.43, 0.52]]),
  flanked(0, layers(), side =>
    slab(side > 0 ? 'leftLamp' : 'rightLamp', [[-0.55, 1.42], [-0.25, 1.42], [-0.3, 1.57], [-0.5, 1.57]], {z: side * 0.27, width: 0.5})),
);
const COUPE = flanked(0.9, coupe, side =>
  parted('x', 0, wheel(side, -1.4, 0.1), wheel(side, 1.4, 0.1)),
);

const COMMON_PAINTS = {dark: DARK, ink: INK};

/** A story's car, for `drawShot`. */
export const racer = ({number, colour}) => ({
  model: RACER,
  number,
  paints: {...COMMON_PAINTS, body: colour, trim: trimOn(colour)},
});

/** The safety car, whose two lamps flash in turn as the seconds go by. */
export const safetyCar = t => {
  const lamps = [GOLD, '#B4560F'];
  const [leftLamp, rightLamp] = Math.floor(t * 2) % 2 ? lamps : lamps.toReversed();
  return {
    model: COUPE,
    paints: {...COMMON_PAINTS, body: SILVER, glass: '#2B3F73', leftLamp, rightLamp},
  };
};
