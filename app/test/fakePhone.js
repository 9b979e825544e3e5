/*
 * The native half of Notifee, as its Java and Objective-C source behaves. Notifee's own JavaScript
 * runs on top of it, so its checks, such as the one that throws on a past time, are the real ones.
 */
import {region} from './fakeLocalize';
import {createTaskScheduler} from './fakeTasks';

const MOST_TRIGGERS = {android: 50, ios: 64};
const STATUS = {unasked: -1, denied: 0, granted: 1};
const FIRST_EXACT_ALARM_TYPE = 2;

const freshState = () => ({
  os: 'ios',
  permission: 'unasked',
  // What the fan answers when the system asks.
  answer: 'granted',
  exactAlarms: true,
  inexactLateMs: 0,
  blockedChannels: [],
  channels: [],
  triggers: new Map(),
  cancelledIds: [],
  shown: [],
  opened: [],
  launchedBy: null,
  apiLevel: 35,
  charging: false,
  // How far into its window an inexact wake-up comes, from 0 to 1.
  intoWindow: () => 1,
  tasks: createTaskScheduler(() => phone),
});

const zoneClocks = new Map();
const zoneOffsetMs = (timeZone, instant) => {
  if (!zoneClocks.has(timeZone)) {
    zoneClocks.set(
      timeZone,
      new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'medium'}),
    );
  }
  return Date.parse(`${zoneClocks.get(timeZone).format(instant)}Z`) - instant;
};

const show = (notification, at = Date.now()) => {
  const channel = notification.android?.channelId;
  const hasChannel =
    phone.channels.some(({id}) => id === channel) && !phone.blockedChannels.includes(channel);
  if (phone.permission === 'granted' && (phone.os === 'ios' || hasChannel))
    phone.shown.push({...notification, at});
};

/** When a trigger fires, by the phone's clock. iOS keeps the wall-clock time that it was set for. */
const firingTimeOf = ({timestamp, timeZone, exact}) => {
  if (phone.os === 'android') return timestamp + (exact ? 0 : phone.inexactLateMs);
  if (timeZone === region.timeZone) return timestamp;
  return timestamp + zoneOffsetMs(timeZone, timestamp) - zoneOffsetMs(region.timeZone, timestamp);
};

export const phone = {
  ...freshState(),
  reset: changes => Object.assign(phone, freshState(), changes),

  /** The alerts that will really fire, soonest first, each with its time `at`. */
  armed: () =>
    [...phone.triggers.values()]
      .filter(trigger => trigger.armed)
      .map(trigger => ({...trigger.notification, exact: trigger.exact, at: firingTimeOf(trigger)}))
      .sort((a, b) => a.at - b.at),

  fireDue: () => {
    for (const alert of phone.armed().filter(({at}) => at <= Date.now())) {
      phone.triggers.delete(alert.id);
      show(alert, alert.at);
    }
  },

  /** As Android starts up: each listed trigger is armed again, and one that is past fires at once. */
  rebootAndRearm: () => {
    phone.tasks.boot();
    for (const trigger of phone.triggers.values()) {
      trigger.armed = !trigger.exact || phone.exactAlarms;
      trigger.timestamp = Math.max(trigger.timestamp, Date.now());
    }
    phone.fireDue();
  },

  /** As on an Android phone whose maker blocks the boot broadcast: all listed, and none armed. */
  reboot: () => {
    if (phone.os === 'android') phone.tasks.loseAlarms(() => true);
    for (const trigger of phone.triggers.values()) trigger.armed &&= phone.os === 'ios';
  },

  setExactAlarms: allowed => {
    phone.exactAlarms = allowed;
    if (!allowed) phone.tasks.loseAlarms(({exact}) => exact);
    for (const trigger of phone.triggers.values()) trigger.armed &&= allowed || !trigger.exact;
  },
};

const settings = async () => ({
  // Android has no "not asked yet".
  authorizationStatus: Math.max(STATUS[phone.permission], phone.os === 'ios' ? -1 : 0),
  android: {alarm: Number(phone.exactAlarms)},
  ios: {},
});

/*
 * Android answers a cancel once the alarm is off, and deletes the trigger's row on another thread.
 * Here that thread is always late: it comes just after the next use of the table.
 */
const cancel = id => {
  if (phone.os === 'ios') return phone.triggers.delete(id);
  if (phone.triggers.has(id)) phone.triggers.get(id).armed = false;
  return phone.cancelledIds.push(id);
};
const usingTable =
  use =>
  async (...args) => {
    const result = use(...args);
    phone.cancelledIds.splice(0).forEach(id => phone.triggers.delete(id));
    return result;
  };

export const notifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => {},
  removeListeners: () => {},
  getNotificationSettings: settings,
  requestPermission: () => {
    if (phone.permission === 'unasked') phone.permission = phone.answer;
    return settings();
  },
  openNotificationSettings: async () => phone.opened.push('notifications'),
  openAlarmPermissionSettings: async () => phone.opened.push('alarms'),
  createChannels: async channels => (phone.channels = channels),
  isChannelBlocked: async id => phone.blockedChannels.includes(id),
  getInitialNotification: async () => phone.launchedBy && {notification: phone.launchedBy},
  displayNotification: async notification => show(notification),
  getTriggerNotificationIds: usingTable(() => [...phone.triggers.keys()]),
  cancelTriggerNotification: async id => cancel(id),
  cancelAllNotificationsWithIds: async ids => ids.forEach(cancel),

  // Neither a full table nor a missing permission for an exact alarm is reported.
  createTriggerNotification: usingTable((notification, {timestamp, alarmManager}) => {
    phone.triggers.delete(notification.id);
    if (phone.triggers.size >= MOST_TRIGGERS[phone.os]) return;
    const exact = phone.os === 'android' && alarmManager.type >= FIRST_EXACT_ALARM_TYPE;
    const armed = !exact || phone.exactAlarms;
    phone.triggers.set(notification.id, {
      notification,
      timestamp,
      timeZone: region.timeZone,
      exact,
      armed,
    });
  }),
};
