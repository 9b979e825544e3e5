import {readdirSync, realpathSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {Refusal} from '../../errors.js';
import {findF1db} from '../../season/f1db/index.js';
import {NOT_A_RECORDING} from '../formats/recorder.js';
import {isRecordingFolder, readRecordings, statRecording} from '../sources/readRecordings.js';

// The archive's own tree is season, meeting, session.
const DEEPEST = 6;

const isPassedOver = name => name.startsWith('.') || name === 'node_modules';

const recordingsAt = async path =>
  (await readRecordings(path)).map(recording => ({path, recording}));

const findIn = async (path, stats, depth) => {
  if (!stats.isDirectory() || isRecordingFolder(path)) return recordingsAt(path);
  const checkout = findF1db(path);
  if (checkout) return [{path: checkout}];

  const found = [];
  for (const name of depth < DEEPEST ? readdirSync(path).sort() : []) {
    if (!isPassedOver(name)) found.push(...(await findInside(join(path, name), depth + 1)));
  }
  return found;
};

const findInside = async (path, depth) => {
  const stats = statSync(path, {throwIfNoEntry: false});
  if (!stats?.isFile() && !stats?.isDirectory()) return [];
  try {
    return await findIn(path, stats, depth);
  } catch (error) {
    if (error.code === NOT_A_RECORDING) return [];
    throw error;
  }
};

/**
 * What the paths hold: `checkouts` of F1DB, each `{path}`, and `recordings`, each
 * `{path, recording, asked}`. One is `asked` for if its own path was given, not a folder above it.
 */
export const discover = async paths => {
  const all = [];
  for (const path of paths) {
    const found = await findIn(path, statRecording(path), 0);
    if (found.length === 0) throw new Refusal(`${path} holds no F1DB checkout and no recording`);
    const known = new Set(all.map(item => realpathSync(item.path)));
    const fresh = found.filter(item => !known.has(realpathSync(item.path)));
    all.push(...fresh.map(item => ({...item, asked: item.path === path})));
  }
  return {
    checkouts: all.filter(item => !item.recording),
    recordings: all.filter(item => item.recording),
  };
};
