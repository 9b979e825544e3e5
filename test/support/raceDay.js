/* A backend as an operator runs it on race day, filled from the simulator. */
import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import {encodeFrame} from '../../core/frameCodec.js';
import {withOperator} from '../../server/cli/operator.js';
import {demoDataset, LIVE_RACE} from '../../server/demo/calendar.js';
import {DRIVERS} from '../../server/demo/reference/index.js';
import {simulateSession} from '../../server/demo/simulator/index.js';
import {eventually, scratchFolder, spawnBackend, spawnF1c} from './backend.js';
import {linesOf} from './feed.js';

const EVENT_ID = '2026-australia';

/** `f1c serve` as a process of its own, with its `store` and `operate(name, input)`. */
export const serve = async ({store = scratchFolder(), args = [], ...options} = {}) => ({
  ...(await spawnBackend(['serve', '--store', store, ...args], options)),
  store,
  operate: (name, input) => withOperator({store}, operate => operate(name, input)),
});

const CLASSIFICATION = DRIVERS.map(({id, number, teamId}, index) => ({
  ...{driverId: id, number, teamId, position: index + 1, status: 'Finished', reason: null},
  ...{time: null, gapMs: null, laps: 10, lapsDown: 0, points: 0},
}));

/** Stores a season in which the race of EVENT_ID is over and its poll is open. */
export const openVoting = async ({operate}) => {
  await operate('season.import', demoDataset(new Map([[`${EVENT_ID}-race`, CLASSIFICATION]])));
  await operate('poll.open', {eventId: EVENT_ID});
};

export const postJson = ({request}, path, body, headers) =>
  request(path, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });

export const newVote = () => ({
  eventId: EVENT_ID,
  driverId: DRIVERS[0].id,
  installId: randomUUID(),
});

/** Resolves with the status of the answer. */
export const castVote = async (backend, vote = newVote()) =>
  (await postJson(backend, '/votes', vote)).status;

export const countVotes = async ({get}) => (await get('/polls'))[0].tallies[DRIVERS[0].id] ?? 0;

/** Publishes noise as the episode of EVENT_ID, and resolves with the video's bytes. */
export const publishNoise = async ({operate}, video = randomBytes(2_000_000)) => {
  const episode = {title: {en: 'Noise'}, durationS: 1, poster: randomBytes(99), subtitles: {}};
  await operate('episode.publish', {...episode, id: EVENT_ID, video});
  return video;
};

export const downloadVideo = async ({get, request}, headers) => {
  const [{videoUrl}] = await get('/episodes');
  return Buffer.from(await (await request(videoUrl, {headers})).arrayBuffer());
};

const EMPTY_FRAME = encodeFrame({t: 0, phase: 'running', flag: 'green', cars: []});

/** Sends one encoded frame to phones, and stores nothing. */
export const airFrame = ({operate}, frame = EMPTY_FRAME) => {
  const ids = {timelineId: LIVE_RACE.sessionId, sessionId: LIVE_RACE.sessionId};
  const airing = {...ids, kind: 'live', speed: 1, revision: 1, lagMs: 0, ended: false};
  return operate('live.air', {...airing, frame});
};

async function* raceLines() {
  const startT = Math.floor(Date.now() / 1000) * 1000 - 15_000;
  for (const message of simulateSession({...LIVE_RACE, startT}).messages) {
    if (message.time > Date.now()) await sleep(message.time - Date.now());
    // Today's date in it would file the race under this year's season.
    if (message.topic !== 'SessionInfo') yield linesOf([message]);
  }
}

/** `f1c follow` on a pipe that brings a race in real time. `args` say where the backend is. */
export const followRace = (args, options) => {
  const follower = spawnF1c(['follow', '-', '--session', LIVE_RACE.sessionId, ...args], options);
  const lines = Readable.from(raceLines());
  lines.pipe(follower.child.stdin).on('error', () => lines.destroy());
  follower.done.then(() => lines.destroy());
  return follower;
};

/** Waits for a phone to get a frame that went out after now. Resolves with how much later, in ms. */
export const untilFramesResume = async phone => {
  const now = Date.now();
  const {sentAt} = await eventually(() => phone.packets.find(packet => packet.sentAt > now));
  return sentAt - now;
};
