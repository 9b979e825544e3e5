/* Whether the fan may see what is on air, is looking at it, and what went by while they were not. */
import {mayAir} from '../../../../core/horizon';
import {eventIdOf} from '../../../../core/sessions';
import {store} from '../../store';
import {liveReached} from '../../store/watched';
import {cachedSessions} from '../calendar';
import {trueNow} from '../clock';
import {currentHorizon} from '../horizon';
import {createProgress} from './progress';

// A shorter jump is a glance at another screen.
const AWAY_MS = 30_000;

const progress = createProgress(liveReached);
let watchers = 0;
// The furthest that the fan has looked at in one airing, and the last stretch that they missed.
let seen = null;

export const isHidden = ({sessionId: id, type}, kind) => {
  const horizon = currentHorizon();
  if (!horizon.spoilerFree) return false;
  const sessions = cachedSessions();
  const session = sessions.find(each => each.id === id) ?? {id, eventId: eventIdOf(id), type};
  return !mayAir(session, sessions, horizon, trueNow(), kind === 'live');
};

/** Where the fan was in this timeline when the app last ran. */
const leftOffT = ({id, fromT}) => {
  const {livePlace} = store.getState().watched;
  return livePlace?.timelineId === id && livePlace.t >= fromT ? livePlace.t : null;
};

export const attendance = {
  save: progress.save,

  /** Counts as looking until the function that it returns is called. */
  begin: () => {
    watchers++;
    return () => {
      watchers--;
    };
  },

  /** Notes the frame on screen. Returns the `{fromT, toT}` that the fan missed, or null. */
  note: (airing, timeline, frame) => {
    if (seen?.airing !== airing) seen = {airing, t: leftOffT(timeline), missed: null};
    if (watchers === 0 || !frame) return seen.missed;
    const fromT = seen.t ?? frame.t;
    if (frame.t - fromT > AWAY_MS * airing.newest.speed) seen.missed = {fromT, toT: frame.t};
    seen.t = Math.max(fromT, frame.t);
    progress.note(timeline, frame);
    return seen.missed;
  },

  forgetMissed: () => {
    if (seen) seen.missed = null;
  },
};
