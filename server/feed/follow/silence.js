/*
 * A silent feed is either quiet or stalled. While it is quiet the clock runs on, so that phones
 * show a delayed start as "Not started". Once it has stalled no frame is made, so that they show
 * "Reconnecting" and not cars that seem to stand still.
 */

// With nothing else to say, the feed sends a heartbeat every 15 s.
const LONGEST_QUIET_MS = 20_000;
// One moving car crosses a mini-sector within this, even on a slow lap. More cars do so sooner.
const ONE_CAR_QUIET_MS = 40_000;
// Messages come a little late, and the clock should not get ahead of them.
const GRACE_MS = 1000;
const RACING_PHASES = ['running', 'finished'];

const countMoving = ({before, newest}) => {
  const places = new Map(before?.cars.map(car => [car.number, car.place]));
  const hasMoved = car => car.path === 'track' && car.place > (places.get(car.number) ?? Infinity);
  return newest?.cars.filter(hasMoved).length ?? 0;
};

/** How long a living feed can be silent after these two frames. */
const longestQuietMs = frames => {
  const moving = countMoving(frames);
  if (moving === 0) return LONGEST_QUIET_MS;
  if (!frames.newest.estimated) return 0;
  if (!RACING_PHASES.includes(frames.newest.phase)) return LONGEST_QUIET_MS;
  return Math.min(LONGEST_QUIET_MS, ONE_CAR_QUIET_MS / moving);
};

/** Moves a run's clock on through the feed's silences. `now` is our own clock, in milliseconds. */
export const watchSilence = run => {
  let heard = null;
  let aliveAt = null;
  let stalled = false;
  let stall = null;

  // A feed that has said `Finalised` owes us nothing more, and the last frames are still to come.
  const hasEnded = () => {
    // The engine holds a message that follows a long silence until its time is confirmed.
    run.advance(heard.time);
    return run.records.classification() !== null;
  };

  // Told by the feed's own clock, so that it also shows in a backlog or across a restart.
  const endsLongStall = time =>
    time - heard?.time > LONGEST_QUIET_MS && longestQuietMs(run.latestFrames()) < LONGEST_QUIET_MS;

  const isFinalFrame = t => run.isFinal() && t === run.latestFrames().newest.t;

  return {
    hear: (time, now) => {
      aliveAt = now;
      // An idle feed's heartbeats all carry the time of its last real message.
      if (time <= heard?.time) return;
      if (endsLongStall(time)) stall = {from: heard.time, to: time};
      stalled = false;
      heard = {time, now};
    },

    wait: now => {
      const time = Math.round(heard.time + now - heard.now - GRACE_MS);
      if (stalled || time <= heard.time) return;
      if (now - aliveAt <= longestQuietMs(run.latestFrames()) || hasEnded()) run.advance(time);
      else stalled = true;
    },

    /** Whether the frame of time `t` is one that the engine filled in for a long stall. */
    isInvented: t => stall !== null && t > stall.from && t < stall.to && !isFinalFrame(t),
  };
};
