/*
 * The preview's twin. Alerts live as long as the page, and appear as a banner in it or, while its
 * tab is hidden, as the browser's own notifications.
 */
import {onEachSecond} from '../clock';

const BANNER_MS = 10000;

const pending = new Map();
let onTap = null;

const showBanner = ({title, body}) => {
  const banner = Object.assign(document.createElement('button'), {className: 'banner'});
  const text = Object.assign(document.createElement('span'), {role: 'alert'});
  text.append(Object.assign(document.createElement('b'), {textContent: title}), body);
  banner.append(text);
  banner.addEventListener('click', () => banner.remove());
  setTimeout(() => banner.remove(), BANNER_MS);
  return document.body.appendChild(banner);
};

const show = async alert => {
  const shown = document.hidden
    ? new Notification(alert.title, {body: alert.body, tag: alert.id})
    : showBanner(alert);
  shown.addEventListener('click', () => {
    window.focus();
    onTap?.(alert);
  });
};

onEachSecond(() => {
  for (const [id, {alert, timestamp}] of pending) {
    if (timestamp > Date.now()) continue;
    pending.delete(id);
    show(alert);
  }
});

const openSettings = async () =>
  showBanner({
    title: 'Browser preview',
    body: 'A phone opens its settings here. Allow notifications for this site in the address bar.',
  });

export const notifier = {
  nameChannels: async () => {},
  readAccess: async () => {
    const allowed = window.Notification?.permission === 'granted';
    return {sessionsAllowed: allowed, resultsAllowed: allowed, exact: true};
  },
  askPermission: async () => window.Notification?.requestPermission(),
  openSettings,
  openAlarmSettings: openSettings,
  pendingIds: async () => [...pending.keys()],
  cancel: async id => pending.delete(id),
  show,
  schedule: async (alert, timestamp) => pending.set(alert.id, {alert, timestamp}),
  listenForTaps: listener => {
    onTap = listener;
    return () => {
      onTap = null;
    };
  },
};
