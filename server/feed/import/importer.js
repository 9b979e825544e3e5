import {Refusal} from '../../errors.js';
import {calendarOf, readF1db} from '../../season/f1db/index.js';
import {discover} from './discover.js';
import {storeImport} from './storeImport.js';
import {locate, nameless, namesItself, notThatSession} from '../client/naming.js';
import {processInParallel} from '../processing/inParallel.js';

/** Leaves out the recordings that nothing names, unless that would leave one asked for undone. */
const nameable = ({checkouts, recordings}, {sessionId, progress}) => {
  const named = recordings.filter(({recording}) => namesItself(recording.info));
  const unnamed = recordings.filter(item => !named.includes(item));
  if (sessionId) {
    const paths = [...new Set(unnamed.map(item => item.path))];
    if (paths.length <= 1) return recordings;
    throw new Refusal(`--session names one recording, but ${paths.join(' and ')} each need it`);
  }
  for (const {path, asked} of unnamed) {
    const isAllAskedFor = asked && !named.some(item => item.path === path);
    if (isAllAskedFor || named.length + checkouts.length === 0) throw nameless(path);
    progress(`Skipped: ${nameless(path).message}`);
  }
  return named;
};

const locateAll = async (recordings, {operate, sessionId, pending}) => {
  const items = [];
  for (const {path, recording} of recordings) {
    const {info, origin: at} = recording;
    const located = await locate(operate, {name: path, info, sessionId, at, pending});
    items.push({path, recording, located});
  }
  const found = items.map(item => item.located);
  if (sessionId && items.length > 0 && !found.some(each => each.sessionId === sessionId)) {
    throw notThatSession(sessionId, items[0].path, found);
  }
  return items;
};

/** Those with positions go first, so that the others are placed on the track learned from them. */
const processAll = async (items, progress) => {
  const learned = new Map();
  const processed = [];
  const ordered = items.toSorted((a, b) => b.recording.hasPositions - a.recording.hasPositions);
  for (const {path, recording, located} of ordered) {
    const {sessionId, layoutId, info} = located;
    progress(`Reading ${sessionId} (${processed.length + 1} of ${items.length}) from ${path}`);
    const track = learned.get(layoutId) ?? located.track;
    const settings = {name: path, info, located: {...located, track}};
    const {input, skipped} = await processInParallel(recording, settings);
    if (input.head.track?.source === 'learned') learned.set(layoutId, input.head.track);
    processed.push({path, input, skipped});
  }
  return processed;
};

/** A recorder's file may end just as another session opens. A path with nothing else is refused. */
const withCars = processed => {
  const kept = processed.filter(({input}) => input.frames.length > 0);
  const empty = processed.find(({path}) => !kept.some(item => item.path === path));
  if (empty) throw new Refusal(`${empty.path} holds no timing data`);
  return kept;
};

/**
 * Imports F1DB checkouts, recordings and folders of them, all or nothing.
 * `progress` is called with lines for the operator. Returns `{checkouts, recordings}`: the paths of
 * the former, and `{path, sessionId, stored, final, laps, telemetry, frames, skipped}` for the latter.
 */
export const importPaths = async (paths, {operate, sessionId, force, progress = () => {}}) => {
  const found = await discover(paths);
  const wanted = nameable(found, {sessionId, progress});

  const checkouts = [];
  for (const {path} of found.checkouts) {
    progress(`Reading F1DB from ${path}`);
    checkouts.push({path, dataset: readF1db(path)});
  }
  const pending = checkouts.length > 0 ? calendarOf(checkouts.at(-1).dataset) : undefined;
  const located = await locateAll(wanted, {operate, sessionId, pending});
  const processed = withCars(await processAll(located, progress));

  const datasets = checkouts.map(({dataset}) => dataset);
  const recordings = await storeImport({datasets, processed}, {operate, progress, force});
  return {checkouts: checkouts.map(({path}) => path), recordings};
};
