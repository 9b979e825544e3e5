import {MINUTE_MS} from '../../constants/time';
import {resultsQuery} from '../../hooks/useResults';
import {applyLanguage} from '../../i18n';
import {store, watchStore} from '../../store';
import {onCalendarFetched} from '../calendar';
import {whileInForeground} from '../foreground';
import {queryClient} from '../queryClient';
import {PushService} from './PushService';

const whatAlertsDependOn = ({settings, backend, connection}) =>
  JSON.stringify([settings, backend.clockOffsetMs, connection.online]);

/** Keeps the alerts right for as long as the app is on screen. Returns the way to stop. */
export const watchAlerts = () =>
  whileInForeground(() => {
    // The phone's language may have changed while the app was away.
    applyLanguage(store.getState().settings.locale);
    PushService.refresh();

    // No event tells of a new time zone, or that an alert has fired and left room for another.
    const timer = setInterval(PushService.sync, MINUTE_MS);
    const stops = [
      () => clearInterval(timer),
      watchStore(whatAlertsDependOn, PushService.sync),
      onCalendarFetched(PushService.sync),
      PushService.onResultsAlert(({id}) => queryClient.prefetchQuery(resultsQuery(id))),
    ];
    return () => stops.forEach(stop => stop());
  });
