/* An episode that the operator made elsewhere. */
import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {FALLBACK_LOCALE, LOCALES} from '../../../core/locales.js';
import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {localeNamed} from '../languages.js';
import {grabFrame, probeVideo} from './ffmpeg.js';
import {tidyWebVtt} from './webVtt.js';

const WITH_LANGUAGE = /^([a-z]{2}(?:[-_][a-z]{2,4})?)=(.*)$/is;
const PLAYABLE_PICTURES = ['h264 yuv420p', 'h264 yuvj420p'];
const PLAYABLE_SOUNDS = [null, 'aac', 'mp3'];

const readWithin = async (path, limit) => {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Refusal(`Cannot read ${path}: there is no such file`);
  if (file.size > limit) throw new Refusal(`${path} is too large: the limit is ${limit} bytes`);
  return readFile(path);
};

/** An option's values, each `ja=…` or bare, by locale. `languageOf` names that of a bare one. */
const byLocale = (option, values, languageOf) => {
  const found = {};
  for (const text of values) {
    const [, language = languageOf(text), value = text] = WITH_LANGUAGE.exec(text) ?? [];
    const locale = localeNamed(language);
    if (!locale) {
      const known = LOCALES.join(', ');
      throw new Refusal(`${option} ${text}: begin it with a language and "=", one of ${known}`);
    }
    if (locale in found) throw new Refusal(`${option} is given twice for "${locale}"`);
    found[locale] = value;
  }
  return found;
};

/** "ja", of ja.vtt or china.ja.vtt. */
const languageInName = path => basename(path).split('.').at(-2) ?? '';

const readSubtitles = async values => {
  const subtitles = {};
  for (const [locale, path] of Object.entries(byLocale('--subtitles', values, languageInName))) {
    subtitles[locale] = tidyWebVtt(String(await readWithin(path, LIMITS.subtitleBytes)), path);
  }
  return subtitles;
};

const readVideo = async path => {
  const video = await readWithin(path, LIMITS.videoBytes);
  const {durationS, picture, sound} = await probeVideo(path);
  if (!PLAYABLE_PICTURES.includes(picture) || !PLAYABLE_SOUNDS.includes(sound)) {
    throw new Refusal(
      `${path} would not play on every phone; convert it with ffmpeg's "-c:v libx264 -pix_fmt yuv420p -c:a aac"`,
    );
  }
  const poster = await grabFrame(path, Math.floor(durationS / 3));
  return {video, poster, durationS: Math.max(1, Math.round(durationS))};
};

/** A NewEpisode, but for its id, from the options of `f1c episode publish`. */
export const readOwnEpisode = async ({video, title, subtitles = []}) => ({
  title: byLocale('--title', title, () => FALLBACK_LOCALE),
  subtitles: await readSubtitles(subtitles),
  ...(await readVideo(video)),
});
