/* global performance */

/** Milliseconds on a clock that only runs forwards, whatever the phone's time of day is set to. */
export const steadyNow = () => performance.now();
