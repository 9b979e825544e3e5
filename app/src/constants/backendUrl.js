import {backendUrl} from '../../app.json';

// metro.config.js refuses to make a release unless this is HTTPS.
export const BACKEND_URL = backendUrl.replace(/\/$/, '');
