/* The size of a text in the app's own fonts. It is near to a phone's, not equal: kerning may differ. */
import {join, parse} from 'node:path';
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import {APP, FONTS} from '../../support/native.js';
import {textOf} from './fabric.js';

const INTER_LINE_HEIGHT = 1.21;
const MEASURED_AT = 100;
// Inter's tabular digits are all as wide as this one, near enough.
const WIDEST_DIGIT = '4';
// A line may break after a space, a hyphen or a slash, and after any Chinese or Japanese character.
const BREAKS = /(?<=[ \u00ad/–\u3000-\u9fff\uff00-\uffef-])/;

for (const font of FONTS) {
  GlobalFonts.registerFromPath(join(APP, 'src/assets/fonts', font), parse(font).name);
}
const canvas = createCanvas(1, 1).getContext('2d');
const knownEms = new Map();

const emsOf = (text, family) => {
  const key = `${family} ${text}`;
  if (!knownEms.has(key)) {
    canvas.font = `${MEASURED_AT}px "${family}"`;
    knownEms.set(key, canvas.measureText(text).width / MEASURED_AT);
  }
  return knownEms.get(key);
};

/** The width of a piece of a text, in that text's style. */
const widthOf = (piece, {fontFamily, fontSize, letterSpacing, textTransform, fontVariant}) => {
  let text = textTransform === 'uppercase' ? piece.toUpperCase() : piece;
  if (fontVariant?.includes('tabular-nums')) text = text.replace(/\d/g, WIDEST_DIGIT);
  const ems = emsOf(text, fontFamily ?? 'Inter-Regular');
  return ems * (fontSize ?? 14) + (letterSpacing ?? 0) * text.length;
};

export const widestWordOf = view =>
  Math.max(
    ...textOf(view)
      .split(/\s/)
      .flatMap(word => word.split(BREAKS))
      .map(word => widthOf(word, view.props)),
  );

/** `{width, height}` of a text that is wrapped to `room`. A word that is wider than that is broken. */
export const measureText = (view, room) => {
  const {fontSize, lineHeight, numberOfLines} = view.props;
  let lines = 0;
  let widest = 0;
  for (const paragraph of textOf(view).split('\n')) {
    let used = 0;
    lines++;
    for (const piece of paragraph.split(BREAKS)) {
      const inked = widthOf(piece.trimEnd(), view.props);
      if (used > 0 && used + inked > room + 0.5) [lines, used, widest] = [lines + 1, 0, room];
      if (inked > room + 0.5) lines += Math.min(piece.length, Math.ceil(inked / room)) - 1;
      widest = Math.max(widest, used + inked);
      used += widthOf(piece, view.props);
    }
  }
  return {
    width: Math.min(room, widest),
    height:
      Math.min(lines, numberOfLines || lines) *
      (lineHeight ?? (fontSize ?? 14) * INTER_LINE_HEIGHT),
  };
};
