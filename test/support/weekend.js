/* A recorder that writes real sessions to one file, and can be killed and started again. */
import {appendFileSync} from 'node:fs';
import {decodeFrames} from '../../core/frameCodec.js';
import {fileWith, linesOf, snapshotAfter} from './feed.js';

const PAGE_MS = 600_000;

const lineOf = message => (message.snapshot ? snapshotAfter([message]) : linesOf([message]));

export const startRecorder = () => {
  const file = fileWith('');
  let messages = [];
  let written = 0;
  const takeUntil = time => {
    const from = written;
    while (messages[written]?.time <= time) written++;
    return messages.slice(from, written);
  };

  return {
    file,

    /** Moves on to another session. */
    open: next => ([messages, written] = [next, 0]),

    /** Gives the time of the last message written. */
    writeUntil: time => {
      appendFileSync(file, takeUntil(time).map(lineOf).join(''));
      return messages[written - 1].time;
    },

    /** It dies in the middle of its next line. */
    kill: () => appendFileSync(file, linesOf([messages[written] ?? messages.at(-1)]).slice(0, -20)),

    /** It is back at that time, and begins with a snapshot. */
    restartAt: time => {
      takeUntil(time);
      appendFileSync(file, snapshotAfter(messages.slice(0, written)));
    },
  };
};

/** All that a backend serves of a session. */
export const readSession = async ({get, request}, id) => {
  const timeline = await get(`/timelines/${id}`);
  const frames = [];
  for (let from = timeline.fromT; from <= timeline.toT; from += PAGE_MS) {
    const page = await request(`/timelines/${id}/frames?from=${from}&to=${from + PAGE_MS - 1}`);
    frames.push(...decodeFrames(new Uint8Array(await page.arrayBuffer())));
  }
  const lists = ['results', 'laps', 'pit-stops'].map(list => get(`/sessions/${id}/${list}`));
  const [results, laps, stops] = await Promise.all(lists);
  return {frames, moments: timeline.moments, results, laps, stops};
};
