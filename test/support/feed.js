import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {deflateRawSync} from 'node:zlib';
import WebSocket from 'ws';
import {decodePacket} from '../../core/frameCodec.js';
import {MERGED_TOPICS} from '../../server/feed/formats/payloads.js';
import {messagesFrom} from '../../server/feed/sources/messagesFrom.js';
import {readRecordings} from '../../server/feed/sources/readRecordings.js';
import {mergeUpdate} from '../../server/timing/merge.js';
import {scratchFolder} from './backend.js';
import {DATA} from './needs.js';

export const recordingPath = name => join(DATA, 'recordings', name);
export const recorderPath = name => join(DATA, 'recorder-formats', name);

/** The first session in a recording. */
export const readRecording = async path => (await readRecordings(path))[0];

export const messagesAt = async path => [...(await readRecording(path)).messages];

/** A recording's messages without positions and car data, which take most of the time to read. */
export const timingAt = async path => [
  ...messagesFrom((await readRecording(path)).source, {topics: MERGED_TOPICS}),
];

/** A message as the feed sends it: `[topic, payload, utc]`. */
export const entryOf = ({topic, data, time}) => {
  const utc = new Date(time).toISOString();
  if (topic !== 'Position' && topic !== 'CarData') return [topic, data, utc];
  return [`${topic}.z`, deflateRawSync(JSON.stringify(data)).toString('base64'), utc];
};

/** Messages as a recorder writes them. */
export const linesOf = messages =>
  messages.map(message => `${JSON.stringify({A: entryOf(message)})}\n`).join('');

/** The line with which a recorder would begin after these messages. */
export const snapshotAfter = messages => {
  const state = {};
  for (const {topic, data} of messages) {
    if (MERGED_TOPICS.includes(topic)) state[topic] = mergeUpdate(state[topic], data);
  }
  return `${JSON.stringify({R: state})}\n`;
};

/** The path of a new file with this text. */
export const fileWith = (text, name = 'feed.txt', folder = scratchFolder()) => {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
};

export const percentile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.ceil(share * values.length) - 1];

/** A process's resident memory in megabytes. */
export const memoryOf = async pid => {
  const {stdout} = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(pid)]);
  return Number(stdout) / 1024;
};

/** A phone on the socket. Each of its `packets` also has its `size` and the time it `arrivedAt`. */
export const connectPhone = async url => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const packets = [];
  socket.on('message', bytes => {
    const packet = decodePacket(bytes);
    if (packet) packets.push({...packet, size: bytes.length, arrivedAt: performance.now()});
  });
  await once(socket, 'open');
  return {packets, close: () => socket.terminate()};
};
