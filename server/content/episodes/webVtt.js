import {Refusal} from '../../errors.js';

const SIGNATURE = /^WEBVTT\b/i;
const STAMP = String.raw`((?:\d{1,2}:)?[0-5]?\d:[0-5]\d(?:[.,]\d{1,3})?)`;
// Editors turn "-->" into a dash or an arrow, and players then drop that cue without a word.
const ARROW = String.raw`(?:[-–—]{1,3}>|→)`;
const TIMING = new RegExp(String.raw`^${STAMP}\s*${ARROW}\s*${STAMP}(\s.*)?$`);
const MEANT_AS_TIMING = /-->|^\d\d:[\d:.,]+[^\w:.,]+\d\d:[\d:.,]+$/;
const NOT_A_CUE = /^(NOTE|STYLE|REGION)\b/;

const stampOf = seconds => new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
const secondsOf = stamp =>
  stamp.split(':').reduce((sum, part) => sum * 60 + Number(part.replace(',', '.')), 0);
const timingOf = (fromS, toS) => `${stampOf(fromS)} --> ${stampOf(toS)}`;
const fileOf = blocks => `${[['WEBVTT'], ...blocks].map(block => block.join('\n')).join('\n\n')}\n`;

const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
const escapeCue = text => text.replace(/[&<>\r\n]/g, mark => ESCAPES[mark] ?? ' ');

/** A WebVTT file of cues, each `{fromS, toS, text}`. */
export const writeWebVtt = cues =>
  fileOf(cues.map(({fromS, toS, text}) => [timingOf(fromS, toS), escapeCue(text)]));

const tidyTiming = ({text, place}) => {
  const [, from, to, settings = ''] = TIMING.exec(text) ?? [];
  if (!from) throw new Refusal(`${place}: write times as 00:01:02.500 --> 00:01:04.000`);
  const [fromS, toS] = [from, to].map(secondsOf);
  if (toS <= fromS) throw new Refusal(`${place}: the cue must end after it starts`);
  return timingOf(fromS, toS) + settings.replace(/\s+/g, ' ');
};

const filledLines = (text, path) =>
  text
    .normalize()
    .split(/\r\n?|\n/)
    .map(line => line.trim())
    .map((line, index, all) => ({
      text: line,
      place: `${path} line ${index + 1}`,
      afterGap: !all[index - 1],
      isTiming: TIMING.test(line) || MEANT_AS_TIMING.test(line),
    }))
    .filter(line => line.text);

/** A cue's name stands right above its times. So may a number where the gaps are missing or doubled. */
const isCueName = (line, before, next) => {
  if (!next?.isTiming) return false;
  if (line.afterGap !== next.afterGap) return line.afterGap;
  return /^\d+$/.test(line.text) && !before?.isTiming;
};

/**
 * An operator's subtitles as strict WebVTT, since players silently drop whatever is not. Text that
 * belongs to no cue is refused.
 */
export const tidyWebVtt = (text, path) => {
  if (/[\0\uFFFD]/.test(text)) throw new Refusal(`${path} is not UTF-8 text; save it as UTF-8`);
  const lines = filledLines(text, path);
  const firstCue = lines.findIndex(line => line.isTiming);
  if (firstCue < 0) throw new Refusal(`${path} is not WebVTT: it has no line of times with "-->"`);

  const blocks = [];
  let name = [];
  lines.forEach((line, index) => {
    const before = lines[index - 1];
    if (line.isTiming) {
      blocks.push([...name, tidyTiming(line)]);
      name = [];
    } else if (line.afterGap && NOT_A_CUE.test(line.text)) {
      blocks.push([line.text]);
    } else if (isCueName(line, before, lines[index + 1]) && !SIGNATURE.test(line.text)) {
      name = [line.text];
    } else if (!line.afterGap || before?.isTiming) {
      blocks.at(-1)?.push(line.text);
    } else if (index > firstCue) {
      throw new Refusal(`${line.place} is in no cue: give it times, or remove the gap above it`);
    }
  });
  return fileOf(blocks);
};
