import {backendUrl} from '../../app.json';

if (!__DEV__ && !backendUrl.startsWith('https://')) {
  throw new Error('A release build needs an https:// address as backendUrl in app/app.json');
}

export const BACKEND_URL = backendUrl.replace(/\/$/, '');
