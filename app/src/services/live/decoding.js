import {UnknownFormat} from '../../../../core/frameCodec';
import {store} from '../../store';
import {connectionChanged, selectOutdated} from '../../store/backend';

const note = outdated => {
  if (selectOutdated(store.getState()) !== outdated) store.dispatch(connectionChanged({outdated}));
};

/** `decode(bytes)`, noting in the store whether the backend's format is too new for this app. */
export const decodeFromBackend = (decode, bytes) => {
  try {
    const decoded = decode(bytes);
    note(false);
    return decoded;
  } catch (error) {
    if (error instanceof UnknownFormat) note(true);
    throw error;
  }
};
