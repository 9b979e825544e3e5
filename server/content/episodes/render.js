import {picturesOf} from './art/picture.js';
import {encodeVideo} from './ffmpeg.js';
import {scriptOf} from './script.js';
import {tellRace} from './story.js';

const FULL = {width: 1280, height: 720, fps: 24, crf: 25, preset: 'veryfast', mostKbps: 3000};
const SMALL = {width: 640, height: 360, fps: 12, crf: 33, preset: 'slow', mostKbps: 135};
const POSTER = {width: 800, height: 450, atS: 3, quality: 75};

function* framesOf(story, format, durationS) {
  const pictureAt = picturesOf(story, format);
  for (let frame = 0; frame < durationS * format.fps; frame++) {
    // A copy, as the canvas is drawn on again while ffmpeg still reads this frame.
    yield Buffer.from(pictureAt(frame / format.fps).data());
  }
}

/** A NewEpisode, but for its id, from a record of `readRaceRecord`. */
export const render = async (record, {small = false} = {}) => {
  const story = tellRace(record);
  const format = small ? SMALL : FULL;
  const durationS = story.scenes.at(-1).toS;
  return {
    ...scriptOf(story),
    durationS,
    video: await encodeVideo(framesOf(story, format, durationS), format),
    poster: await picturesOf(story, POSTER)(POSTER.atS).encode('jpeg', POSTER.quality),
  };
};
