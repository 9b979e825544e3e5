import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import {queryClient} from './queryClient';

/*
 * Answers are kept by the first word of their query key, on shelves with a budget each, so that
 * telemetry can push out only other telemetry. Android reads at most 2 MB in one value; each budget
 * stays under that, counting three bytes a character where Chinese or Japanese is expected.
 */
const SHELVES = [
  {name: 'calendar', kinds: ['seasons', 'season'], maxChars: 400_000},
  {name: 'standings', kinds: ['standings'], maxChars: 400_000},
  {name: 'results', kinds: ['results'], maxChars: 1_000_000},
  {name: 'circuits', kinds: ['circuit'], maxChars: 400_000},
  {name: 'content', kinds: ['quiz', 'polls', 'episodes'], maxChars: 600_000},
  {name: 'timing', kinds: ['laps', 'stints', 'pitStops', 'timeline'], maxChars: 1_200_000},
  {name: 'telemetry', kinds: ['telemetry'], maxChars: 500_000},
];

/** Writes the newest answers that fit. A failed refresh is not part of what is kept. */
const serializeWithin =
  maxChars =>
  ({timestamp, buster, clientState}) => {
    const newestFirst = [...clientState.queries].sort(
      (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
    const queries = [];
    let room = maxChars;
    for (const {queryKey, queryHash, state} of newestFirst) {
      const query = {
        queryKey,
        queryHash,
        state: {...state, status: 'success', error: null, fetchFailureReason: null},
      };
      const size = JSON.stringify(query).length;
      if (size > room) continue;
      room -= size;
      queries.push(query);
    }
    return JSON.stringify({timestamp, buster, clientState: {mutations: [], queries}});
  };

const shelves = SHELVES.map(({name, kinds, maxChars}) => ({
  kinds,
  holds: query => kinds.includes(query.queryKey[0]) && query.state.data !== undefined,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `cache/${name}`,
    serialize: serializeWithin(maxChars),
    retry: removeOldestQuery,
  }),
}));

const saveShelfOf = query => {
  const shelf = shelves.find(({holds}) => holds(query));
  if (!shelf) return;
  persistQueryClientSave({
    queryClient,
    persister: shelf.persister,
    dehydrateOptions: {shouldDehydrateQuery: shelf.holds},
  });
};

/** Loads the kept answers, however old, as stale ones, and keeps each new answer from then on. */
export const openOfflineCache = async () => {
  for (const kind of shelves.flatMap(({kinds}) => kinds)) {
    queryClient.setQueryDefaults([kind], {gcTime: Infinity});
  }
  // A damaged shelf is discarded by the library, and the others still load.
  await Promise.allSettled(
    shelves.map(({persister}) =>
      persistQueryClientRestore({queryClient, persister, maxAge: Infinity}),
    ),
  );
  await queryClient.invalidateQueries({refetchType: 'none'});
  queryClient.getQueryCache().subscribe(({type, action, query}) => {
    if (type === 'updated' && action.type === 'success') saveShelfOf(query);
  });
};

export const clearOfflineCache = async () => {
  queryClient.removeQueries({type: 'inactive'});
  await Promise.all(shelves.map(({persister}) => persister.removeClient()));
  await queryClient.resetQueries();
};
