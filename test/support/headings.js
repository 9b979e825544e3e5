import {carIn, frameAt} from './frames.js';

// A lap that was given up says nothing of where it was heading.
const FULL_ATTEMPT_WITHIN = 1.015;

/**
 * For each sector, how far each second's heading was from the time that the lap then set. It takes
 * the laps within 1.5% of their driver's best of that part.
 */
export const headingErrors = ({frames, records}) => {
  const laps = records.laps().filter(lap => lap.timeMs && lap.endedAt && !lap.pitIn && !lap.pitOut);
  const errors = [[], [], []];
  for (const {number, qSegment, timeMs, endedAt} of laps) {
    const own = laps.filter(lap => lap.number === number && lap.qSegment === qSegment);
    if (own.some(lap => lap.timeMs * FULL_ATTEMPT_WITHIN < timeMs)) continue;
    for (let t = endedAt - timeMs + 1000; t < endedAt; t += 1000) {
      const {heading, sectorsMs} = carIn(frameAt(frames, t), number) ?? {};
      if (heading) errors[sectorsMs.length % 3].push(Math.abs(heading.lapMs - timeMs));
    }
  }
  return errors;
};
