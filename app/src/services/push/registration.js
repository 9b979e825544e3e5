import {v4 as randomId} from 'uuid';
import {z} from 'zod';
import {DAY_MS} from '../../constants/time';
import {store} from '../../store';
import {alertsNoted, selectAlertsWanted} from '../../store/alerts';
import {requestJson} from '../api';
import {trueNow} from '../clock';
import {whenSaved} from '../startUp';

// The backend lets a registration expire, so that an uninstalled app's does not stay for ever.
const RENEW_AFTER_MS = 7 * DAY_MS;

const post = (path, body) => requestJson(path, z.undefined(), {method: 'POST', body});
const saved = () => store.getState().alerts.registration;
const isCurrent = () => saved()?.confirmed && Math.abs(trueNow() - saved().sentAt) < RENEW_AFTER_MS;

export const register = async (installId, token) => {
  const sent = {installId, token, sentAt: trueNow()};
  // Noted before it is sent, so that it is still deleted later if only the answer gets lost.
  store.dispatch(alertsNoted({registration: {...sent, confirmed: false}}));
  await whenSaved();
  await post('/push/register', {installId, token});
  store.dispatch(alertsNoted({registration: {...sent, confirmed: true}}));
};

export const unregister = async () => {
  if (!saved()) return;
  await post('/push/unregister', {installId: saved().installId});
  store.dispatch(alertsNoted({registration: null}));
};

/** Has the backend hold a token while an alert is on. With no push service, the app makes it. */
export const settleRegistration = async () => {
  const wanted = selectAlertsWanted(store.getState());
  const {installId} = store.getState().settings;
  if (!wanted || saved()?.installId !== installId) await unregister();
  if (wanted && !isCurrent()) await register(installId, saved()?.token ?? randomId());
};
