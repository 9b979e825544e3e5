import {v4 as randomId} from 'uuid';
import {applyLanguage} from '../i18n';
import {SAVED_SLICES, store, watchStore} from '../store';
import {keepSaved} from '../store/saved';
import {settingsChanged} from '../store/settings';
import {openOfflineCache} from './offlineCache';

let restoring = null;
let pendingWrites = [];

const ensureInstallId = installId => {
  if (!installId) store.dispatch(settingsChanged({installId: randomId()}));
};

const restore = async () => {
  [pendingWrites] = await Promise.all([
    Promise.all(SAVED_SLICES.map(slice => keepSaved(store, slice))),
    openOfflineCache(),
  ]);
  watchStore(state => state.settings.installId, ensureInstallId);
  watchStore(state => state.settings.locale, applyLanguage);
};

/** Loads settings, the language and cached answers, once, for the app or a background task. */
export const restoreSavedState = () => (restoring ??= restore());

/** Resolves when every change so far is on the phone's storage. */
export const whenSaved = () => Promise.all(pendingWrites.map(pending => pending()));
