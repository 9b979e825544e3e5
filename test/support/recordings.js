/* Every real recording that the tests have, so that a rule about the feed is tried on them all. */
import {join} from 'node:path';
import {DATA} from './needs.js';

const TYPES = {fp1: 'FP1', fp2: 'FP2', sq: 'SQ', sprint: 'Sprint', q: 'Q', race: 'Race'};

const entryIn =
  folder =>
  ([name, sessionId, ...traits]) => ({
    name,
    path: join(DATA, folder, name),
    sessionId,
    eventId: sessionId.slice(0, sessionId.lastIndexOf('-')),
    type: TYPES[sessionId.split('-').at(-1)],
    isWhole: traits.includes('whole'),
    hasPositions: traits.includes('positions'),
    hasCarData: traits.includes('carData'),
  });

/**
 * Each has its `name`, absolute `path`, `sessionId`, `eventId` and `type`, whether it `isWhole`
 * (from before the start to after the flag), and whether it `hasPositions` and `hasCarData`.
 */
export const RECORDINGS = [
  ...[
    ['2023-azerbaijan-qualifying', '2023-azerbaijan-q', 'whole'],
    ['2024-china-sprint-qualifying', '2024-china-sq', 'whole'],
    ['2024-great-britain-practice-1', '2024-great-britain-fp1', 'whole'],
    ['2025-mexico-qualifying', '2025-mexico-q', 'whole', 'positions', 'carData'],
    ['2025-miami-sprint', '2025-miami-sprint', 'whole'],
    ['2026-australia-race', '2026-australia-race', 'whole'],
    ['2026-china-sprint', '2026-china-sprint', 'whole', 'positions', 'carData'],
  ].map(entryIn('recordings')),
  ...[
    ['2024-great-britain-race', '2024-great-britain-race', 'whole', 'positions', 'carData'],
    ['2025-mexico-race', '2025-mexico-race', 'whole', 'positions', 'carData'],
    ['2026-austria-qualifying.ndjson', '2026-austria-q', 'whole'],
    ['2026-austria-race.ndjson', '2026-austria-race', 'whole'],
    ['2026-miami-race', '2026-miami-race', 'whole', 'positions'],
  ].map(entryIn('../races/whole')),
  ...[
    ['fastf1-2023-qatar-sprint-start.txt', '2023-qatar-sprint', 'positions'],
    ['fastf1-2025-sao-paulo-sprint-joined-late.txt', '2025-sao-paulo-sprint'],
    ['fastf1-2026-japan-race-end.txt', '2026-japan-race', 'positions', 'carData'],
    ['signalr-2023-monaco-practice-2.txt', '2023-monaco-fp2', 'positions', 'carData'],
    ['undercut-2024-emilia-romagna-qualifying', '2024-emilia-romagna-q', 'whole'],
    ['undercut-2024-great-britain-practice-1', '2024-great-britain-fp1', 'whole'],
  ].map(entryIn('recorder-formats')),
  ...[
    ['cool-down-lap-passes.txt', '2023-abu-dhabi-race'],
    ['lap-one-crash', '2018-azerbaijan-race'],
    ['phantom-tyres-and-cars.jsonl', '2025-japan-race'],
    ['red-flag-after-q1.txt', '2025-azerbaijan-q'],
    ['reinstated-lap', '2026-canada-sq'],
    ['winner-demoted-after-flag', '2024-china-race'],
  ].map(entryIn('../races/faults')),
];

export const recordingNamed = name => {
  const found = RECORDINGS.find(recording => recording.name === name);
  if (!found) throw new Error(`No recording is called ${name}`);
  return found;
};
