import {replaceEqualDeep} from '@tanstack/react-query';
import {timelineUntil} from '../../../../core/horizonCuts';
import {SECOND_MS} from '../../constants/time';
import {store} from '../../store';
import {selectOutdated} from '../../store/backend';
import {playbackChanged, playbackClosed, selectPlayback} from '../../store/live';
import {whileInForeground} from '../foreground';

// Nobody reads a tower that changes more often than this, so fast playback passes frames over.
const SHORTEST_STEP_MS = 250;
const OUTDATED = {status: 'outdated', frame: null, motion: null};

const untilNextFrame = motion => {
  const next = motion?.frames[1];
  if (!next) return SHORTEST_STEP_MS;
  if (motion.rate * SHORTEST_STEP_MS > SECOND_MS) return SHORTEST_STEP_MS;
  return Math.min(SECOND_MS, Math.ceil((next.t - motion.t) / motion.rate));
};

/** Cuts the timeline to the frame. What has not changed keeps its identity, so it is not redrawn. */
const withinHorizon = (shown, before) => {
  if (!shown.timeline) return shown;
  const timeline = timelineUntil(shown.timeline, shown.frame?.t ?? -Infinity);
  return {
    ...shown,
    timeline: replaceEqualDeep(before.timeline, timeline),
    span: replaceEqualDeep(before.span, shown.span ?? null),
  };
};

/**
 * Puts what `step()` returns into the store each time the playhead reaches a frame, for as long as
 * a screen holds the runner and the app is in the foreground. `connect()` runs for that time too,
 * and returns the way to stop it.
 */
export const createRunner = (source, {step, connect}) => {
  let holders = 0;
  let running = false;
  let stop = null;
  let timer;

  const refresh = () => {
    if (!running) return;
    const stepped = {...step(), ...(selectOutdated(store.getState()) && OUTDATED)};
    const shown = withinHorizon(stepped, selectPlayback(store.getState(), source));
    clearTimeout(timer);
    timer = setTimeout(refresh, untilNextFrame(shown.motion));
    store.dispatch(playbackChanged({source, ...shown}));
  };

  const run = () => {
    const disconnect = connect();
    running = true;
    refresh();
    return () => {
      running = false;
      clearTimeout(timer);
      disconnect();
    };
  };

  const stopUnlessHeld = () => {
    if (holders > 0) return;
    stop?.();
    stop = null;
  };

  return {
    refresh,
    clear: () => store.dispatch(playbackClosed(source)),

    /** Returns the way to let go. One screen can hand over to the next without a new connection. */
    hold: () => {
      holders++;
      stop ??= whileInForeground(run);
      return () => {
        holders--;
        Promise.resolve().then(stopUnlessHeld);
      };
    },
  };
};
