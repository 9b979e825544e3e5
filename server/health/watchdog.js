/* Writes each change in a backend's health to its log, once. */
import {log} from '../log.js';

const EVERY_MS = 1000;

const WELL_AGAIN = {
  database: () => 'The database answers again',
  disk: () => "The database's disk has room again",
  feed: sessionId => `${sessionId} no longer lacks a feed`,
  proxies: () => 'No sign of a shared address for an hour',
};

const feedEvent = (before, {condition}) => {
  if (condition === before) return null;
  if (condition === 'ended') return 'ended';
  if (condition !== 'on air') return null;
  return before === 'stalled' || before === 'lost' ? 'resumed' : 'started';
};

/** Returns `note(health)`, which logs what differs from the last one. */
export const createHealthLog = (logger = log) => {
  let conditions = new Map();
  let findings = new Map();
  const keyOf = ({source, sessionId}) => `${source} ${sessionId}`;

  return ({followers, problems, warnings}) => {
    for (const follower of followers) {
      const {sessionId, source} = follower;
      const event = feedEvent(conditions.get(keyOf(follower)), follower);
      if (event) logger.info({part: 'feed', source}, `The feed of ${sessionId} has ${event}`);
    }
    conditions = new Map(followers.map(follower => [keyOf(follower), follower.condition]));

    const before = findings;
    findings = new Map();
    for (const [level, list] of Object.entries({error: problems, warn: warnings})) {
      for (const {part, subject, message} of list) {
        const key = `${part} ${subject}`;
        findings.set(key, {level, part, subject});
        if (before.get(key)?.level !== level) logger[level]({part}, message);
      }
    }
    for (const [key, {part, subject}] of before) {
      if (!findings.has(key)) logger.info({part}, WELL_AGAIN[part](subject));
    }
  };
};

/** Returns the way to stop. */
export const startWatchdog = async ({health, followers}) => {
  const note = createHealthLog();
  const look = () => note(health.describe());
  await health.probe();
  followers.events.on('report', look);
  const timer = setInterval(() => {
    look();
    health.probe();
  }, EVERY_MS).unref();
  return () => clearInterval(timer);
};
