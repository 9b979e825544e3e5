import {SECOND_MS} from '../../constants/time';
import {store} from '../../store';
import {selectOutdated} from '../../store/backend';
import {playbackChanged, playbackClosed} from '../../store/live';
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
    const shown = {...step(), ...(selectOutdated(store.getState()) && OUTDATED)};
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
