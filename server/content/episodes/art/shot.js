import {cameraOn, CENTRE} from './camera.js';
import {INK, placed} from './ink.js';
import {drawTrackside, fillInWorld} from './trackside.js';

// prettier-ignore
const SHADOW = [[-2.6, 0, -0.7], [-2, 0, -1.2], [2.7, 0, -1.15], [3, 0, 0], [2.7, 0, 1.05], [-2, 0, 1.1], [-2.6, 0, 0.7]];

/**
 * Cars on the track, through a camera that is tilted by `roll` degrees. Each car comes from
 * models.js and has its `x` and `z`. `backdrop(view)` draws all that lies behind them, and
 * `trail(view)` what a car leaves in its wake.
 */
export const drawShot = (
  pen,
  {cars, travelled, roll = 0, backdrop = drawTrackside, trail, ...shot},
) => {
  const camera = cameraOn(shot);
  const views = cars
    .map(car => ({...car, pen, travelled, camera: camera.from([car.x, 0, car.z])}))
    .filter(view => SHADOW.every(view.camera.sees))
    .sort((a, b) => Math.hypot(...b.camera.eye) - Math.hypot(...a.camera.eye));
  const [x, y] = CENTRE;

  placed(pen, {x, y, angle: (roll * Math.PI) / 180}, () => {
    pen.translate(-x, -y);
    backdrop({pen, camera, travelled});
    for (const view of views) fillInWorld(view, `${INK}70`, [SHADOW]);
    for (const view of views) {
      trail?.(view);
      view.model(view);
    }
  });
};
