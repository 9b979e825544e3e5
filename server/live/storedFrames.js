/* Phones all ask for different spans of the same few minutes, so frames are kept by the minute. */
import {notFound, Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';
import {framesKeyOf, MINUTE_MS, minuteOf, readFrames, readStart} from './timelines.js';

const DEFAULT_SPAN_MS = 59_000;

/** As `readStart`, from memory. */
export const startOfFrames = ({db, remember}, id) =>
  remember(framesKeyOf(id, 'start'), () => readStart(db, id));

const readMinute = ({db, remember}, id, from) =>
  remember(framesKeyOf(id, from), async () => {
    const frames = await readFrames(db, id, {from, to: from + MINUTE_MS - 1});
    return {frames, size: frames.reduce((sum, {bytes}) => sum + bytes.length, 0)};
  });

/** The bytes of a timeline's frames in the span that a request asks for, as a list for each minute. */
export const framesByMinute = async (context, id, query) => {
  const firstT = async () => {
    const start = await startOfFrames(context, id);
    if (!start) throw notFound(`frames are stored for ${id}`);
    return start.t ?? 0;
  };
  const from = query.from ?? (query.to === undefined ? await firstT() : query.to - DEFAULT_SPAN_MS);
  const to = query.to ?? from + DEFAULT_SPAN_MS;
  const longestS = LIMITS.framesPerRequest;
  if (to < from || to - from > longestS * 1000) {
    throw new Refusal(`from and to must be in order, and at most ${longestS} s apart`);
  }
  const minutes = [];
  for (let at = minuteOf(from); at <= to; at += MINUTE_MS) {
    const {frames} = await readMinute(context, id, at);
    minutes.push(frames.filter(({t}) => t >= from && t <= to).map(frame => frame.bytes));
  }
  const found = minutes.filter(frames => frames.length > 0);
  // With none, it may be that there is no such timeline.
  if (found.length === 0) await firstT();
  return found;
};
