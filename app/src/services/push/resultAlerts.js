import {unannouncedResults} from '../../../../core/alerts';
import {heldBy, resultOnTvAt} from '../../../../core/horizon';
import {isRace, seasonOf} from '../../../../core/sessions';
import {resultsQuery} from '../../hooks/useResults';
import {seasonQuery} from '../../hooks/useSeason';
import {i18n} from '../../i18n';
import {sessionTitle} from '../../i18n/names';
import {store} from '../../store';
import {alertsNoted, resultAnnounced, selectDeliverable} from '../../store/alerts';
import {onPhoneClock, trueNow} from '../clock';
import {currentHorizon} from '../horizon';
import {queryClient} from '../queryClient';
import {whenSaved} from '../startUp';
import {notifier} from './notifier';

const listeners = new Set();
const idOf = session => `result/${session.id}`;

/** Calls `listener(session)` when a session's results are announced. Returns the way to stop. */
export const onResultsAlert = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const winnerOf = async session => {
  const [first] = await queryClient.fetchQuery({...resultsQuery(session.id), staleTime: 0});
  const {drivers} = queryClient.getQueryData(seasonQuery(seasonOf(session.id)).queryKey);
  return drivers.find(({id}) => id === first?.driverId)?.name;
};

const dueAt = session => resultOnTvAt(session, currentHorizon());

/** Never of a session that will still be held back when its alert shows. */
const mayNameWinner = session =>
  store.getState().settings.alertWinner &&
  !heldBy(session, currentHorizon(), Math.max(trueNow(), dueAt(session)));

const textOf = async session => {
  const name = mayNameWinner(session) && (await winnerOf(session).catch(() => null));
  if (!name) return i18n.t('alerts.resultsIn');
  return isRace(session.type) ? i18n.t('alerts.wins', {name}) : i18n.t('alerts.fastest', {name});
};

/** Shows the alert now or, when the session is still running on the fan's TV, once it has ended. */
const deliver = async session => {
  const alert = {
    id: idOf(session),
    channel: 'results',
    sessionId: session.id,
    title: sessionTitle(session),
    body: await textOf(session),
  };
  await notifier.schedule(alert, onPhoneClock(dueAt(session)));
};

const announce = async session => {
  // Noted first: after a crash in between, no alert is better than a second one.
  store.dispatch(resultAnnounced(session.id));
  await whenSaved();
  await deliver(session);
  listeners.forEach(listener => listener(session));
};

/** Announces each result that is new since result alerts were turned on. */
export const announceResults = async sessions => {
  const {alerts} = store.getState();
  const on = selectDeliverable(store.getState()).alertResults;
  const now = trueNow();
  const since = on ? (alerts.resultsSince ?? now) : null;
  store.dispatch(alertsNoted({resultsSince: since}));

  // One that waits for the TV follows a change of the delay or of the toggle.
  const pending = await notifier.pendingIds();
  for (const session of sessions.filter(each => pending.includes(idOf(each)))) {
    await (on && session.resultsAt ? deliver(session) : notifier.cancel(idOf(session)));
  }

  if (!on) return;
  for (const session of unannouncedResults({sessions, now, since, announced: alerts.announced})) {
    await announce(session);
  }
};
