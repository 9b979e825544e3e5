import {createCanvas} from '@napi-rs/canvas';
import {drawSimulatedMark} from './captions.js';
import {drawPodium, drawTitle} from './cards.js';
import {wipe} from './effects.js';
import {placed, WIDTH} from './ink.js';
import {drawOvertake} from './overtake.js';
import {drawFinish, drawGrid, drawInterruption, drawRunning} from './racing.js';

const WIPE_S = 0.2;

const PAINTERS = {
  title: drawTitle,
  grid: drawGrid,
  firstLap: drawRunning,
  order: drawRunning,
  lead: drawRunning,
  pass: drawOvertake,
  sc: drawInterruption,
  vsc: drawInterruption,
  red: drawInterruption,
  finish: drawFinish,
  podium: drawPodium,
};

/** A function that draws a story as it is at a second, and gives the one canvas that it draws on. */
export const picturesOf = ({scenes, ...race}, {width, height}) => {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  return atS => {
    const index = scenes.findLastIndex(scene => scene.fromS <= atS);
    const {fromS, toS, ...scene} = scenes[index];
    const cut = scenes.slice(1).find(next => Math.abs(atS - next.fromS) < WIPE_S);
    pen.reset();
    Object.assign(pen, {lineJoin: 'round', lineCap: 'round'});
    placed(pen, {scale: width / WIDTH}, () => {
      PAINTERS[scene.kind](pen, {...race, ...scene, index, t: atS - fromS, seconds: toS - fromS});
      if (cut) wipe(pen, (atS - cut.fromS) / WIPE_S);
      if (race.simulated) drawSimulatedMark(pen);
    });
    return canvas;
  };
};
