/* Which part of a stored timeline Watch plays, and how much of that the scrubber may give away. */
import {store} from '../../store';
import {selectPlace} from '../../store/watched';
import {trueNow} from '../clock';
import {currentHorizon} from '../horizon';
import {secondOf} from './frameBuffer';

// Enough to see the grid before the lights go out.
const LEAD_IN_MS = 3000;

/** The feed begins up to an hour before the start, and the fan's TV may be short of its end. */
export const playableSpan = ({fromT, startT, toT}) => {
  const {delayMs} = currentHorizon();
  const endT = delayMs > 0 ? Math.min(toT, secondOf(trueNow() - delayMs)) : toT;
  const beginT = Math.max(fromT, secondOf(startT ?? fromT) - LEAD_IN_MS);
  return {fromT: Math.min(beginT, endT), toT: endT};
};

/** For a fan who keeps clear of spoilers, it has no flags and is only as long as they have watched. */
export const shownSpan = (timeline, furthestT) => {
  const {spoilerFree, revealed} = currentHorizon();
  const span = playableSpan(timeline);
  const blind = spoilerFree && !(revealed[timeline.sessionId] >= timeline.fromT);
  return blind
    ? {fromT: span.fromT, toT: secondOf(furthestT), flags: [], blind}
    : {...span, flags: timeline.flags, blind};
};

/** Where the fan left off, or else the start. Null if the timeline, so far as known, has neither. */
export const openingT = (sessionId, {fromT = -Infinity, startT, toT = Infinity} = {}) => {
  const place = selectPlace(store.getState(), sessionId);
  if (place && place.t >= fromT && place.t < toT) return place.t;
  return startT ? secondOf(startT) - LEAD_IN_MS : null;
};
