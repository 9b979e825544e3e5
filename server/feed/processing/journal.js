/*
 * A pipe that starts again has no history. So the timing messages of an unfinished session are
 * stored beside it, and a follower runs them through its engine before the first message it reads.
 */

// Their frames and telemetry are stored already, and they are most of the feed's bytes.
const LEFT_OUT = ['Position', 'CarData', 'Heartbeat'];

/** Carries on from the stored `pages`, for a feed whose first message is at `firstTime`. */
export const openJournal = (pages = [], firstTime = 0) => {
  const stored = pages.flatMap(page => JSON.parse(page.messages));
  const storedUntil = stored.at(-1)?.time ?? -Infinity;
  let nextPage = (pages.at(-1)?.page ?? 0) + 1;
  let unwritten = [];

  return {
    /** The stored messages that lead up to the first. They are given once. */
    takeHistory: () => stored.splice(0).filter(({time}) => time <= firstTime),

    push: message => {
      if (message.time >= storedUntil && !LEFT_OUT.includes(message.topic)) unwritten.push(message);
    },

    /** A page of the messages pushed since the last, or null. */
    takePage: () => {
      if (unwritten.length === 0) return null;
      const messages = JSON.stringify(unwritten);
      unwritten = [];
      return {page: nextPage++, messages};
    },
  };
};
