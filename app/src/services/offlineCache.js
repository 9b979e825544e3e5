import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import {oneAtATime} from '../utils/oneAtATime';
import {queryClient} from './queryClient';

// Kept answers are not checked again, so raise this when a schema gains a field that screens need.
const FORMAT = '1';

/*
 * Answers are kept by the first word of their query key, on shelves with a budget each, so that
 * telemetry can push out only other telemetry. Android reads at most 2 MB in one value; each budget
 * stays under that, counting three bytes a character where Chinese or Japanese is expected.
 */
const SHELVES = [
  {name: 'calendar', kinds: ['seasons', 'season'], maxChars: 400_000},
  {name: 'standings', kinds: ['standings'], maxChars: 350_000},
  {name: 'results', kinds: ['results'], maxChars: 1_000_000},
  {name: 'circuits', kinds: ['circuit'], maxChars: 350_000},
  {name: 'quiz', kinds: ['quiz'], maxChars: 520_000},
  {name: 'content', kinds: ['polls', 'episodes'], maxChars: 250_000},
  {
    name: 'timing',
    kinds: ['laps', 'stints', 'pitStops', 'sessionHeader', 'standingsAfter'],
    maxChars: 1_100_000,
  },
  {name: 'telemetry', kinds: ['telemetry'], maxChars: 500_000},
];

// More than the library writes beside an answer and its key.
const BOOKKEEPING_CHARS = 500;

// A shelf can take a frame or more to write, so the screen that wanted the answer draws first.
const WRITE_AFTER_MS = 1000;

const sizes = new WeakMap();

const sizeOf = ({queryHash, state: {data}}) => {
  if (!sizes.has(data)) sizes.set(data, JSON.stringify(data).length);
  return sizes.get(data) + 2 * queryHash.length + BOOKKEEPING_CHARS;
};

const isInUse = query => query.getObserversCount() > 0;

const byWorth = (a, b) =>
  Number(isInUse(b)) - Number(isInUse(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A failed refresh is not part of what is kept. */
const serialize = ({clientState, ...client}) => {
  const queries = clientState.queries.map(({queryKey, queryHash, state}) => ({
    queryKey,
    queryHash,
    state: {...state, status: 'success', error: null, fetchFailureReason: null},
  }));
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
};

const shelves = SHELVES.map(({name, kinds, ...shelf}) => ({
  ...shelf,
  holds: query => kinds.includes(query.queryKey[0]) && Boolean(query.state.data),
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `cache/${name}`,
    serialize,
    retry: removeOldestQuery,
    // Never, even if the clock is put back: the library would wait on a timer, which Android stops.
    throttleTime: -Infinity,
  }),
}));

/** Writes what fits, answers on screen first and then the newest. The rest leave memory too. */
const save = ({holds, maxChars, persister}) => {
  const cache = queryClient.getQueryCache();
  const kept = new Set();
  let room = maxChars;
  for (const query of cache.findAll({predicate: holds}).sort(byWorth)) {
    if (sizeOf(query) <= room) {
      room -= sizeOf(query);
      kept.add(query);
    } else if (!isInUse(query)) {
      cache.remove(query);
    }
  }
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: FORMAT,
    dehydrateOptions: {shouldDehydrateQuery: query => kept.has(query)},
  });
};

const unsaved = new Set();
const inTurn = oneAtATime();

/** Writes the shelves that have new answers now, and resolves when all are on the phone's storage. */
export const saveOfflineCache = () =>
  inTurn(() => {
    const due = [...unsaved];
    unsaved.clear();
    return Promise.all(due.map(save));
  });

/** Loads the kept answers, however old, as stale ones, and keeps each new answer from then on. */
export const openOfflineCache = async () => {
  for (const kind of SHELVES.flatMap(({kinds}) => kinds)) {
    queryClient.setQueryDefaults([kind], {gcTime: Infinity});
  }
  // A damaged shelf is discarded by the library, and the others still load.
  await Promise.allSettled(
    shelves.map(({persister}) =>
      persistQueryClientRestore({queryClient, persister, buster: FORMAT, maxAge: Infinity}),
    ),
  );
  await queryClient.invalidateQueries({refetchType: 'none'});
  queryClient.getQueryCache().subscribe(({type, action, query}) => {
    if (type !== 'updated' || action.type !== 'success') return;
    const shelf = shelves.find(({holds}) => holds(query));
    if (!shelf || unsaved.has(shelf)) return;
    unsaved.add(shelf);
    setTimeout(saveOfflineCache, WRITE_AFTER_MS);
  });
};

export const clearOfflineCache = async () => {
  queryClient.removeQueries({predicate: query => !isInUse(query)});
  const refetched = queryClient.resetQueries();
  const removed = inTurn(() => Promise.all(shelves.map(({persister}) => persister.removeClient())));
  await Promise.all([refetched, removed]);
};
