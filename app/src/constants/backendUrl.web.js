// The backend serves the preview at /preview/.
export const BACKEND_URL = new URL('..', window.location.href).href.replace(/\/$/, '');
