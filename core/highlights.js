/* Where to take a playhead: to moments, highlights and laps. A clip is `{fromT, toT}`. */
import {weightOf} from './moments.js';

const LEAD_IN_MS = 4000;
const LEAD_OUT_MS = 4000;
// The run to the first corner, and the podium's cars crossing the line.
const LONGER_LEAD_OUT_MS = {start: 25_000, finish: 15_000};
// The last sector of a lap that tops the times.
const FAST_LAP_LEAD_IN_MS = 15_000;
// A pit stop is shown whole. What takes longer to be known has all there is to see at its start.
const LONGEST_ACTION_MS = 35_000;
const GLIMPSE_MS = 10_000;

const HIGHLIGHTS_MS = 5 * 60_000;
// A dull session has shorter highlights, rather than ones padded with lesser moments.
const LEAST_WEIGHT = 30;
// A jump over less than this is more trouble to follow than to watch.
const SHORTEST_JUMP_MS = 4000;

export const clipOf = ({t, fromT, kind}) => {
  const beganT = fromT ?? t;
  const endedT = t - beganT > LONGEST_ACTION_MS ? beganT + GLIMPSE_MS : t;
  return {
    fromT: beganT - (kind === 'fastestLap' ? FAST_LAP_LEAD_IN_MS : LEAD_IN_MS),
    toT: endedT + (LONGER_LEAD_OUT_MS[kind] ?? LEAD_OUT_MS),
  };
};

const withClip = (clips, clip) => {
  const touches = other =>
    other.fromT < clip.toT + SHORTEST_JUMP_MS && clip.fromT < other.toT + SHORTEST_JUMP_MS;
  const joined = [clip, ...clips.filter(touches)];
  const whole = {
    fromT: Math.min(...joined.map(each => each.fromT)),
    toT: Math.max(...joined.map(each => each.toT)),
  };
  return [...clips.filter(other => !touches(other)), whole].sort((a, b) => a.fromT - b.fromT);
};

export const lengthOf = clips => clips.reduce((sum, {fromT, toT}) => sum + toT - fromT, 0);

/**
 * Up to five minutes of clips, in order: the start, the finish, and the weightiest moments that
 * fit between them. Those of the car numbers in `favourites` weigh more.
 */
export const highlightsOf = (moments, favourites = []) => {
  const rankOf = moment =>
    moment.kind in LONGER_LEAD_OUT_MS ? Number.MAX_VALUE : weightOf(moment, favourites);
  return moments
    .filter(moment => rankOf(moment) >= LEAST_WEIGHT)
    .sort((a, b) => rankOf(b) - rankOf(a))
    .reduce((clips, moment) => {
      const more = withClip(clips, clipOf(moment));
      return lengthOf(more) <= HIGHLIGHTS_MS ? more : clips;
    }, []);
};

/** When the leader began each lap of a race after the first, in order: `{lap, t}`. */
export const lapStartsOf = laps => {
  const starts = new Map();
  for (const {lap, endedAt} of laps) {
    if (endedAt !== null) starts.set(lap + 1, Math.min(endedAt, starts.get(lap + 1) ?? Infinity));
  }
  return [...starts].map(([lap, t]) => ({lap, t})).sort((a, b) => a.lap - b.lap);
};
