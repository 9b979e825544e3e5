/* A rendered episode as files: episode.mp4, poster.jpg, episode.json and one .vtt a language. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {inEveryLanguage} from '../phrases/index.js';

export const writeEpisodeFolder = (folder, {video, poster, subtitles, ...details}) => {
  const write = (name, content) => writeFileSync(join(folder, name), content);
  mkdirSync(folder, {recursive: true});
  write('episode.mp4', video);
  write('poster.jpg', poster);
  write('episode.json', `${JSON.stringify(details, null, 2)}\n`);
  for (const [locale, text] of Object.entries(subtitles)) write(`${locale}.vtt`, text);
};

export const readEpisodeFolder = folder => {
  const read = name => readFileSync(join(folder, name));
  return {
    ...JSON.parse(read('episode.json')),
    video: read('episode.mp4'),
    poster: read('poster.jpg'),
    subtitles: inEveryLanguage(locale => String(read(`${locale}.vtt`))),
  };
};
