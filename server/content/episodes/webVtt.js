import {Refusal} from '../../errors.js';

const SIGNATURE = /^WEBVTT(\s|$)/;
const STAMP = String.raw`((?:\d+:)?[0-5]\d:[0-5]\d\.\d{3})`;
const TIMING = new RegExp(String.raw`^[ \t]*${STAMP}[ \t]*-->[ \t]*${STAMP}(?:[ \t]|$)`);
// Editors turn "-->" into a dash or an arrow, and players then drop that cue without a word.
const MEANT_AS_TIMING = /-->|^\s*[\d:]+[.,]\d+\s*\S{1,3}\s*[\d:]+[.,]\d+/;

const stampOf = seconds => new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
const secondsOf = stamp => stamp.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

const escapeCue = text =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/[\r\n]/g, ' ');

/** A WebVTT file of cues, each `{fromS, toS, text}`. */
export const writeWebVtt = cues => {
  const blocks = cues.map(
    ({fromS, toS, text}) => `${stampOf(fromS)} --> ${stampOf(toS)}\n${escapeCue(text)}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
};

const checkTiming = (line, place) => {
  const [, from, to] = TIMING.exec(line) ?? [];
  if (!from) throw new Refusal(`${place}: write times as 00:01:02.500 --> 00:01:04.000`);
  if (secondsOf(to) <= secondsOf(from))
    throw new Refusal(`${place}: the cue must end after it starts`);
};

/** An operator's WebVTT text as players need it. Refuses one whose cues they would drop. */
export const tidyWebVtt = (text, path) => {
  if (/[\0\uFFFD]/.test(text)) throw new Refusal(`${path} is not UTF-8 text; save it as UTF-8`);
  const lines = text.split(/\r\n?|\n/).map(line => line.trimEnd());
  const tidy = `${lines.join('\n').trim().normalize()}\n`;
  if (!SIGNATURE.test(tidy)) throw new Refusal(`${path} is not WebVTT: it must begin with WEBVTT`);
  lines.forEach((line, index) => {
    if (MEANT_AS_TIMING.test(line)) checkTiming(line, `${path} line ${index + 1}`);
  });
  if (!lines.some(line => TIMING.test(line))) throw new Refusal(`${path} has no cues`);
  return tidy;
};
