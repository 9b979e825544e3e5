import {Refusal} from './errors.js';

const KB = 1024;
const MB = 1024 * KB;
const HOUR_MS = 3_600_000;

const DEFAULTS = {
  headerBytes: 16 * KB,
  publicBodyBytes: 4 * KB,
  operatorBodyBytes: 256 * MB,
  socketMessageBytes: 256,
  socketMessagesPerMinute: 120,
  socketsPerBackend: 50_000,
  framesPerRequest: 600,
  // From one address, which a mobile carrier may share among thousands of phones.
  readsPerMinute: 120_000,
  writesPerMinute: 6000,
  socketsPerMinute: 60_000,
  wrongTokensPerMinute: 60,
  // An answer counts as one more read for each so many bytes.
  bytesPerRead: 32 * KB,
  // Work that one address may have waiting at one route. The app gives up after this long.
  waitingWorkMs: 10_000,
  waitingJobs: 2000,
  unsentBytes: 64 * MB,

  // In one poll: this many, or this share of all its votes if that is more.
  votesPerAddress: 50,
  votePercentPerAddress: 5,
  registrationsPerHour: 500,
  registrations: 2_000_000,
  registrationDays: 90,

  // The feed has a heartbeat every 15 s.
  feedSilenceMs: 20_000,
  // With less room than this for the embedded database, the backend is not ready.
  freeDiskBytes: 64 * MB,
  feedLineBytes: 4 * MB,
  feedNesting: 32,
  inflatedBytes: 4 * MB,
  // So many unreadable lines before a readable one mean that a file is something else.
  foreignLines: 1000,
  // Kept while a feed has not said which session it is; a whole sprint has 33,000.
  namelessMessages: 100_000,
  // A longer silence ends a session.
  sessionGapMs: 2 * HOUR_MS,
  recordingMs: 30 * HOUR_MS,
  csvBytes: 5 * MB,
  // A pack must fit in a phone's offline cache; this is about 1,000 questions.
  quizBytesPerLanguage: 250 * KB,
  videoBytes: 200 * MB,
  posterBytes: 4 * MB,
  subtitleBytes: 1 * MB,
};

const FIXED = {
  // A frame must fit in a PostgreSQL notification (8,000 bytes) as base64; 22 cars take under 900.
  frameBytes: 5000,
  // So must one revision's news of a timeline, which is about 200 bytes.
  newsBytes: 5000,
};

const PREFIX = 'F1C_LIMIT_';
const isCount = text => /^[1-9]\d{0,14}$/.test(text);
const variableOf = name => PREFIX + name.replace(/[A-Z]/g, '_$&').toUpperCase();

const withSetting = ([name, value]) => {
  const text = process.env[variableOf(name)];
  return [name, isCount(text) ? Number(text) : value];
};

/**
 * Every limit on what the backend takes in, each well above real use. The environment can set
 * them: `readsPerMinute` is F1C_LIMIT_READS_PER_MINUTE.
 */
export const LIMITS = {...Object.fromEntries(Object.entries(DEFAULTS).map(withSetting)), ...FIXED};

/** The limits that can be set, as `[variable, value]`. */
export const limitSettings = () =>
  Object.keys(DEFAULTS).map(name => [variableOf(name), LIMITS[name]]);

/** Refuses a setting that would otherwise be ignored. */
export const checkLimitSettings = () => {
  const known = new Map(limitSettings());
  for (const [name, text] of Object.entries(process.env)) {
    if (!name.startsWith(PREFIX)) continue;
    if (!known.has(name)) throw new Refusal(`${name} is not a limit; f1c limits lists them`);
    if (!isCount(text)) throw new Refusal(`${name} must be a whole number above 0, not "${text}"`);
  }
};
