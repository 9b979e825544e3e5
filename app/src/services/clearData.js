/*
 * "Clear my data". A new installId would be a second vote, so the old one stays for as long as a
 * poll that it voted in is open.
 */
import {isOpen, pollAt} from '../../../core/polls';
import {pollsQuery} from '../hooks/usePolls';
import {store} from '../store';
import {dataCleared} from '../store/saved';
import {settingsChanged} from '../store/settings';
import {installIdKept} from '../store/votes';
import {trueNow} from './clock';
import {clearOfflineCache} from './offlineCache';
import {queryClient} from './queryClient';

/** The events in which this installId voted and that may be open: all, while no polls are known. */
const votesStillOpen = () => {
  const {byEvent, installIdKeptFor} = store.getState().votes;
  const polls = queryClient.getQueryData(pollsQuery.queryKey);
  const mayBeOpen = id =>
    !polls || polls.some(poll => poll.eventId === id && isOpen(pollAt(poll, trueNow())));
  return [...new Set([...installIdKeptFor, ...Object.keys(byEvent)])].filter(mayBeOpen);
};

export const clearMyData = () => {
  const {installId} = store.getState().settings;
  const eventIds = votesStillOpen();
  store.dispatch(dataCleared());
  if (eventIds.length > 0) {
    store.dispatch(settingsChanged({installId}));
    store.dispatch(installIdKept(eventIds));
  }
  clearOfflineCache();
};

/** Drops a kept installId once the backend shows its polls closed. Returns the way to stop. */
export const watchKeptInstallId = () =>
  queryClient.getQueryCache().subscribe(({action, query}) => {
    if (action?.type !== 'success' || query.queryKey[0] !== pollsQuery.queryKey[0]) return;
    if (store.getState().votes.installIdKeptFor.length === 0 || votesStillOpen().length > 0) return;
    store.dispatch(installIdKept([]));
    store.dispatch(settingsChanged({installId: null}));
  });
