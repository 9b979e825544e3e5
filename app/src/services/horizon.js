/* The fan's horizon (see core/horizon.js), as the store and the clock have it now. */
import {replaceEqualDeep} from '@tanstack/react-query';
import {MINUTE_MS} from '../constants/time';
import {store} from '../store';
import {selectPlayback} from '../store/live';
import {selectTvDelayMs} from '../store/settings';
import {onEachSecond, trueNow} from './clock';

// A fan who has been away from Live for longer may mean to catch up first, and is asked again.
const JOINED_FOR_MS = 10 * MINUTE_MS;

/**
 * The playback that bounds a screen: that of the player `source`, which the screen lies over, or
 * else that of a real session on Live in which the fan has paused or gone back.
 */
const bindingPlayback = (state, source) => {
  const own = source && selectPlayback(state, source);
  const live = selectPlayback(state, 'live');
  const playback = own?.frame ? own : live.behind && live.kind === 'live' && live;
  return playback?.frame && !playback.atEnd ? playback : null;
};

const latest = new Map();

/** It keeps its identity until it changes. `source` names the player that a screen lies over. */
export const currentHorizon = source => {
  const state = store.getState();
  const {revealed, joined} = state.watched;
  const joinedId = trueNow() - joined?.at < JOINED_FOR_MS ? joined.sessionId : null;
  const known = latest.get(source);
  // Every data hook asks at each frame, and all but the first get the answer here.
  if (known?.state === state && known.horizon.joinedId === joinedId) return known.horizon;

  const horizon = replaceEqualDeep(known?.horizon, {
    delayMs: selectTvDelayMs(state),
    playingId: bindingPlayback(state, source)?.timeline.sessionId ?? null,
    spoilerFree: state.settings.spoilerFree,
    revealed,
    joinedId,
  });
  latest.set(source, {state, horizon});
  return horizon;
};

/** Where the playhead is in the horizon's `playingId`. With none, nothing has been seen. */
export const currentPlayheadT = source =>
  bindingPlayback(store.getState(), source)?.frame.t ?? -Infinity;

/** Calls `listener` whenever the horizon may have moved. Returns the way to stop. */
export const onHorizonMoved = listener => {
  const stops = [store.subscribe(listener), onEachSecond(listener)];
  return () => stops.forEach(stop => stop());
};
