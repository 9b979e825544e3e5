import {fileURLToPath} from 'node:url';
import {GlobalFonts} from '@napi-rs/canvas';
import {fillShapes, INK, WHITE} from './ink.js';

const FAMILY = 'Episode lettering';
const FONT = new URL('../../../../app/src/assets/fonts/Inter-ExtraBold.ttf', import.meta.url);
const SLANT = 0.2;
const CAP_HEIGHT = 0.73;

GlobalFonts.registerFromPath(fileURLToPath(FONT), FAMILY);

const capitals = text => String(text).toUpperCase();

export const widthOf = (pen, text, size) => {
  pen.font = `${size}px "${FAMILY}"`;
  return pen.measureText(capitals(text)).width;
};

/** Slanted capitals, centred on `y`, that shrink to fit `room`. `inked` ones have a line and shadow. */
export const letter = (pen, text, options) => {
  const {
    x = 0,
    y = 0,
    size,
    room = Infinity,
    colour = WHITE,
    align = 'center',
    inked = true,
  } = options;
  const scale = Math.min(1, room / widthOf(pen, text, size));
  const at = offset => [capitals(text), offset, (size * CAP_HEIGHT) / 2 + offset];
  pen.save();
  pen.transform(scale, 0, -SLANT * scale, scale, x, y);
  Object.assign(pen, {textAlign: align, strokeStyle: INK, lineWidth: size * 0.16});
  if (inked) for (const offset of [size * 0.05, 0]) pen.strokeText(...at(offset));
  pen.fillStyle = colour;
  pen.fillText(...at(0));
  pen.restore();
};

/** A band that leans as the letters do. `x` is its left end and `y` its middle. */
export const band = (pen, colour, {x, y, width, height}) => {
  const lean = (SLANT * height) / 2;
  const corner = (along, down) => [x + along - lean * down, y + (down * height) / 2];
  fillShapes(pen, colour, [[corner(0, -1), corner(width, -1), corner(width, 1), corner(0, 1)]]);
};
