/* The cards that open and close an episode. */
import {drawCircuit} from './captions.js';
import {drawCheer} from './drivers.js';
import {confetti, rush, sparks, sunburst} from './effects.js';
import {BLUE, GOLD, HEIGHT, INK, inkShape, placed, WHITE, WIDTH} from './ink.js';
import {band, letter, widthOf} from './lettering.js';
import {racer} from './models.js';
import {between, easeOut, pop, progress} from './motion.js';
import {drawShot} from './shot.js';

const STEP_WIDTH = 340;
const STEPS = [
  {x: WIDTH / 2, top: 440, metal: GOLD, enterS: 1.3},
  {x: WIDTH / 2 - STEP_WIDTH, top: 495, metal: '#D5DAE6', enterS: 0.7},
  {x: WIDTH / 2 + STEP_WIDTH, top: 525, metal: '#E8955A', enterS: 0.2},
];

export const drawTitle = (pen, {t, cars, event, type, track}) => {
  const arrived = (fromS, seconds = 0.5) => easeOut(progress(t, fromS, fromS + seconds));
  drawShot(pen, {
    target: [0.6, 1.25, 1.3],
    yaw: between(52, 42, t / 4),
    pitch: 12,
    distance: 8.2,
    roll: -5,
    travelled: t * 30,
    cars: [{...racer(cars[0]), x: between(-16, 0.9, arrived(0, 1.1)), z: 0}],
    backdrop: () => rush(pen, t, BLUE),
    trail: view => sparks(view, t),
  });
  if (track)
    drawCircuit(pen, track, {x: 900, y: 115, width: 310, height: 230, share: arrived(0.4, 1.8)});

  const [, place = event.name, rest = ''] = /^(.+) (Grand Prix)$/.exec(event.name) ?? [];
  const edition = type === 'Sprint' ? `${event.season} Sprint` : event.season;
  const slideIn = (fromS, y, draw) =>
    placed(pen, {x: between(-900, 70, arrived(fromS)), y, angle: -0.05}, draw);
  slideIn(0.2, 150, () => letter(pen, place, {size: 150, align: 'left', room: 780}));
  slideIn(0.35, 275, () => letter(pen, rest, {size: 84, align: 'left', colour: GOLD}));
  slideIn(0.5, 365, () => {
    band(pen, WHITE, {x: 0, y: 0, width: widthOf(pen, edition, 42) + 44, height: 62});
    letter(pen, edition, {x: 22, size: 42, align: 'left', colour: INK, inked: false});
  });
};

const drawStep = (pen, t, car, index) => {
  const {x, top, metal, enterS} = STEPS[index];
  const half = STEP_WIDTH / 2;
  const block = (colour, bottom) =>
    inkShape(pen, colour, [
      [x - half, top],
      [x + half, top],
      [x + half, bottom],
      [x - half, bottom],
    ]);
  block('#EEF2FF', HEIGHT + 10);
  block(car.colour, top + 22);
  letter(pen, index + 1, {x, y: top + 80, size: 96, colour: metal});

  const wave = Math.sin(t * 6 + index * 2);
  const hop = index === 0 ? Math.max(0, wave) * 16 : 0;
  const scale = t > enterS ? pop(progress(t, enterS, enterS + 0.4)) : 0;
  placed(pen, {x, y: top, scale}, () => {
    placed(pen, {y: -hop, scale: index === 0 ? 1.2 : 1.05}, () =>
      drawCheer(pen, car, {metal, wave}),
    );
    const name =
      index === 0 ? {y: -318, size: 72, room: 560, colour: GOLD} : {y: -268, size: 48, room: 320};
    letter(pen, car.name, name);
  });
};

export const drawPodium = (pen, {t, cars}) => {
  sunburst(pen, t, BLUE, [WIDTH / 2, 320]);
  confetti(pen, t, [GOLD, WHITE, ...cars.map(car => car.colour)]);
  for (const index of [2, 1, 0]) drawStep(pen, t, cars[index], index);
};
