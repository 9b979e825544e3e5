/* Tells the backend how the follower is, so that a silent feed can be told from a dead follower. */
const REPORT_EVERY_MS = 2000;

export const startReporter = ({source, operate, notify}) => {
  let session = {sessionId: null, state: 'waiting'};
  let heard = null;
  let skipped = 0;
  let announced = 0;
  let sending = null;

  // A report that fails is not worth stopping for, and the next is soon.
  const send = () =>
    (sending ??= operate('feed.report', {
      source: source.slice(-300),
      ...session,
      silentMs: heard && Date.now() - heard.at,
      lagMs: heard && heard.at - heard.time,
      skipped,
    })
      .catch(() => {})
      .then(() => (sending = null)));
  const timer = setInterval(send, REPORT_EVERY_MS);
  const announceSkipped = () => notify(`Unreadable lines skipped: ${(announced = skipped)}`);

  return {
    onMessage: ({time}) => (heard = {time, at: Date.now()}),

    onSkip: () => {
      // At 1, 10, 100 and so on, so that a broken recorder is noticed and does not fill the log.
      if (Number.isInteger(Math.log10(++skipped))) announceSkipped();
    },

    onState: (sessionId, state) => {
      if (sessionId === session.sessionId && state === session.state) return;
      session = {sessionId, state};
      send();
    },

    stop: async () => {
      clearInterval(timer);
      if (skipped > announced) announceSkipped();
      session = {...session, state: 'stopped'};
      await sending;
      await send();
    },
  };
};
