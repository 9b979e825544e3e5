import {Refusal} from '../errors.js';
import {mergeUpdate} from '../timing/merge.js';
import {archiveOrigin, messagesOf, openArchive, timingTopicOf} from './formats/archive.js';
import {drain} from './formats/lines.js';

export const readRecording = async path => {
  if (!timingTopicOf(path)) throw new Refusal(`${path} holds no timing data`);
  const origin = archiveOrigin(path);
  let info = null;
  for (const {data} of messagesOf(path, 'SessionInfo')) info = mergeUpdate(info, data);
  let skipped = 0;
  const messages = {
    [Symbol.iterator]: () => {
      skipped = 0;
      return drain(openArchive(path, {origin, onSkip: () => skipped++}));
    },
  };
  return {info, origin, messages, skipped: () => skipped};
};
