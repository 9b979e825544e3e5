import {focusManager} from '@tanstack/react-query';
import {Status} from '../../../core/schemas/live';
import {store} from '../store';
import {backendDescribed, connectionChanged, selectDemo, selectOnline} from '../store/backend';
import {requestJson} from './api';
import {refreshCalendar} from './calendar';
import {crowdSpreadMs, noteSpread} from './crowd';
import {whileInForeground} from './foreground';
import {clearOfflineCache, saveOfflineCache} from './offlineCache';
import {queryClient} from './queryClient';

const ONLINE_EVERY_MS = 5000;
const OFFLINE_EVERY_MS = 2000;
const STATUS_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_MS = 1000;

/** Keeps the known offset unless the answer rules it out, so that network jitter moves nothing. */
const clockOffsetFrom = (serverTime, askedAt) => {
  const measured = Math.round(Date.parse(serverTime) - (askedAt + Date.now()) / 2);
  const doubt = CLOCK_TOLERANCE_MS + (Date.now() - askedAt) / 2;
  const likely = [0, store.getState().backend.clockOffsetMs];
  return likely.find(offset => Math.abs(offset - measured) <= doubt) ?? measured;
};

/** Asks for the backend's status and notes it in the store. Null when there is no answer. */
export const checkBackend = async () => {
  const askedAt = Date.now();
  const status = await requestJson('/status', Status, {timeoutMs: STATUS_TIMEOUT_MS}).catch(
    () => null,
  );
  if (status) {
    // Simulated answers must not outlive the badge that says what they are.
    if (selectDemo(store.getState()) && !status.demo) await clearOfflineCache();
    noteSpread(status);
    const clockOffsetMs = clockOffsetFrom(status.serverTime, askedAt);
    store.dispatch(backendDescribed({demo: status.demo, clockOffsetMs}));
  }
  store.dispatch(
    connectionChanged({
      online: Boolean(status),
      onAirSessionId: status?.live?.sessionId ?? null,
      onAirKind: status?.live?.kind ?? null,
    }),
  );
  return status;
};

const refreshAnswers = () => {
  queryClient.invalidateQueries();
  // That refetches what screens show, and alerts need the calendar whatever is shown.
  refreshCalendar({staleTime: Infinity});
};

const retryFailedAnswers = () =>
  queryClient.invalidateQueries({predicate: ({state}) => state.status === 'error'});

/** While the app is on screen, refreshes answers when the backend's data changes or it is back. */
export const watchBackend = () => {
  let revision = null;
  let isRefreshOwed = false;

  return whileInForeground(() => {
    let timer;
    let refreshTimer = null;
    let stopped = false;

    const refreshWithin = spreadMs => {
      const refresh = () => {
        clearTimeout(refreshTimer);
        refreshTimer = null;
        isRefreshOwed = false;
        refreshAnswers();
      };
      if (spreadMs === 0 || stopped) return refresh();
      refreshTimer ??= setTimeout(refresh, Math.random() * spreadMs);
    };

    const poll = async () => {
      const wasOnline = selectOnline(store.getState());
      const status = await checkBackend();
      if (status) {
        isRefreshOwed ||= !wasOnline || (revision !== null && revision !== status.revision);
        if (isRefreshOwed) refreshWithin(crowdSpreadMs());
        if (isRefreshOwed && !wasOnline) retryFailedAnswers();
        revision = status.revision;
      }
      const waitMs = status ? (status.pollMs ?? ONLINE_EVERY_MS) : OFFLINE_EVERY_MS;
      if (!stopped) timer = setTimeout(poll, waitMs);
    };

    focusManager.setFocused(true);
    poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
      clearTimeout(refreshTimer);
      focusManager.setFocused(false);
      // A second try waits for a timer and then for the app's return, and would hold up the
      // background work that asks for the same answer.
      queryClient.cancelQueries({predicate: ({state}) => state.fetchFailureCount > 0});
      saveOfflineCache();
    };
  });
};
