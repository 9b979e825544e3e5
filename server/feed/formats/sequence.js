/*
 * Recorders write messages a little out of order, now and then with a corrupt time, again after a
 * restart, and one session after another. These stages make orderly sessions of that.
 */
import {isDeepStrictEqual} from 'node:util';
import {LIMITS} from '../../limits.js';
import {startUtcOf} from '../../season/sessionStart.js';

// A living feed sends a heartbeat every 15 s, and no message comes more than about 4 s late.
const IN_STEP_MS = 20_000;
export const LATEST_MS = 4000;
// More than a race has in 20 s.
const MOST_RECENT = 500;
// The feed opens about an hour early, and the session before began at least three hours earlier.
const EARLIEST_OPENING_MS = 2 * 3_600_000;

const inStep = (time, other) => Math.abs(time - other) <= IN_STEP_MS;

/** Holds a message whose time jumps until the next one shows whether the clock went with it. */
export const createStrayFilter = onSkip => {
  let clock = null;
  let held = null;

  const flush = () => {
    const released = held ? [held] : [];
    clock = held?.time ?? clock;
    held = null;
    return released;
  };
  const isStray = nextTime => {
    const from = clock ?? -Infinity;
    const goesOn = nextTime >= from - IN_STEP_MS;
    return goesOn && !inStep(held.time, nextTime) && (held.time < from || held.time > nextTime);
  };
  const push = message => {
    if (held && isStray(message.time)) {
      held = null;
      onSkip();
    }
    const released = flush();
    if (clock !== null && inStep(message.time, clock)) {
      clock = message.time;
      released.push(message);
    } else {
      held = message;
    }
    return released;
  };
  return {push, flush, isHolding: () => held !== null};
};

const sessionKeyOf = ({topic, data}) => {
  if (topic !== 'SessionInfo' || !data?.Name) return null;
  return JSON.stringify([data.Key, data.Name]);
};

/** Returns `opensSession(message)`: whether a message is the first of a session. */
export const createSessionSplitter = () => {
  let session = null;

  const belongs = (message, key) => {
    const {time} = message;
    if (time < session.from - LIMITS.sessionGapMs) return false;
    if (time > session.to + LIMITS.sessionGapMs) return false;
    if (key === null) return true;
    if (session.key !== null) return key === session.key;
    // A feed that was joined late may name itself only when it ends.
    return !(session.from < Date.parse(startUtcOf(message.data)) - EARLIEST_OPENING_MS);
  };

  return message => {
    const key = sessionKeyOf(message);
    const opens = !session || !belongs(message, key);
    if (opens) session = {key, from: message.time, to: message.time};
    session.key ??= key;
    session.to = Math.max(session.to, message.time);
    return opens;
  };
};

const isSameMessage = (a, b) => a.time === b.time && a.topic === b.topic && isDeepStrictEqual(a, b);

/** Returns `inOrder(message)`: the message with a time that never falls, or null for a repeat. */
export const createOrderer = () => {
  let clock = -Infinity;
  const recent = [];

  const isRepeat = message => {
    if (!inStep(message.time, clock)) return true;
    // Most are compared only with the few that share their instant.
    for (let index = recent.length - 1; recent[index]?.latest >= message.time; index--) {
      if (isSameMessage(recent[index].message, message)) return true;
    }
    return false;
  };

  return message => {
    if (message.time <= clock && isRepeat(message)) return null;
    // A heartbeat overtakes timing, whose own times matter more.
    const overtaking = message.topic === 'Heartbeat' && message.time - clock < LATEST_MS;
    if (!overtaking) clock = Math.max(clock, message.time);
    recent.push({message, latest: Math.max(message.time, recent.at(-1)?.latest ?? -Infinity)});
    while (recent.length > MOST_RECENT || !inStep(recent[0].message.time, clock)) recent.shift();
    return message.time === clock ? message : {...message, time: clock};
  };
};
