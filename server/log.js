import pino from 'pino';

/** One line of JSON for each event, on standard error. No address or installId may go in one. */
export const log = pino(
  {
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: {level: level => ({level})},
  },
  // The console ignores a failure to write, as on a full disk. pino's own stream would throw.
  {write: line => console.error(line.trimEnd())},
);
