import {decodeFrame} from '../../core/frameCodec.js';
import {processRecording} from '../../server/feed/processing/processRecording.js';
import {readRecording} from './feed.js';

/** One of RECORDINGS as an import leaves it: `{frames, timeline, cars, classification}`. */
export const playSession = async ({path, type, sessionId}) => {
  const {info, withoutCarData: messages} = await readRecording(path);
  const located = {type, sessionId, track: null};
  const {frames, head, cars, outcome} = processRecording({info, messages, located});
  return {
    frames: frames.map(({bytes}) => decodeFrame(bytes)),
    timeline: head.header,
    cars,
    classification: outcome.classification,
  };
};
