const KB = 1024;
const MB = 1024 * KB;
const HOUR_MS = 3_600_000;

/** Every limit on what the backend takes in, each well above real use. */
export const LIMITS = {
  headerBytes: 16 * KB,
  publicBodyBytes: 4 * KB,
  operatorBodyBytes: 256 * MB,
  socketMessageBytes: 256,
  socketMessagesPerMinute: 120,
  socketsPerBackend: 50_000,
  // A frame must fit in a PostgreSQL notification (8,000 bytes) as base64; 22 cars take under 900.
  frameBytes: 5000,
  // So must one revision's news of a timeline, which is about 200 bytes.
  newsBytes: 5000,
  framesPerRequest: 600,
  // From one address, which a mobile carrier may share among thousands of phones.
  readsPerMinute: 120_000,
  writesPerMinute: 6000,
  socketsPerMinute: 60_000,
  wrongTokensPerMinute: 60,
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
