const KB = 1024;
const MB = 1024 * KB;

/** Every limit on what the backend takes in, each well above real use. */
export const LIMITS = {
  publicBodyBytes: 4 * KB,
  operatorBodyBytes: 256 * MB,
  socketMessageBytes: 256,
  socketsPerBackend: 50_000,
  // A frame must fit in a PostgreSQL notification (8,000 bytes) as base64; 22 cars take under 900.
  frameBytes: 5000,
  framesPerRequest: 600,
  // From one address, which a mobile carrier may share among thousands of phones.
  readsPerMinute: 120_000,
  writesPerMinute: 6000,
  socketsPerMinute: 60_000,
  wrongTokensPerMinute: 60,
  feedLineBytes: 4 * MB,
  feedNesting: 32,
  inflatedBytes: 4 * MB,
  csvBytes: 5 * MB,
  videoBytes: 200 * MB,
};
