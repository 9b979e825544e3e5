import {whileInForeground} from './foreground';

/** A browser drops the lock of a hidden page, and gives none over plain HTTP or on a low battery. */
export const takeWakeLock = () =>
  whileInForeground(() => {
    const lock = navigator.wakeLock?.request('screen').catch(() => null);
    return async () => (await lock)?.release();
  });
