/*
 * The phone's notifications, and the only file that imports Notifee. An alert is
 * `{id, channel, title, body, sessionId?}`, where the channel is "sessions" or "results".
 */
import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {colours} from '../../theme';

const notificationOf = ({id, channel, title, body, sessionId = ''}) => ({
  id,
  title,
  body,
  data: {channel, sessionId},
  android: {
    channelId: channel,
    smallIcon: 'ic_alert',
    color: colours.accent,
    importance: AndroidImportance.HIGH,
    onlyAlertOnce: true,
    // Without this, a tap does not open the app.
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default', interruptionLevel: channel === 'sessions' ? 'timeSensitive' : 'active'},
});

const mayBeExact = settings => settings.android.alarm !== AndroidNotificationSetting.DISABLED;

const MOST_LOOKS = 20;

/*
 * On Android, Notifee answers before it has written or deleted a trigger's row, and those writes
 * keep no order: a cancel could delete the row of the trigger that is set after it, whose alarm
 * then shows nothing. So each change waits until the list shows it, which needs no timer.
 */
const untilListed = async (id, listed) => {
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    if ((await notifee.getTriggerNotificationIds()).includes(id) === listed) return;
  }
};

let onTap = null;
let waitingTap = null;

const tapped = ({data}) => {
  if (onTap) onTap(data);
  else waitingTap = data;
};
const hear = async ({type, detail}) => {
  if (type === EventType.PRESS) tapped(detail.notification);
};

// Both are set as the app loads, since a tap can come before there is a screen to open.
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);

export const notifier = {
  /** `names` maps each channel to what the system's settings call it. */
  nameChannels: names =>
    notifee.createChannels(
      Object.entries(names).map(([id, name]) => ({
        id,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),

  readAccess: async () => {
    const settings = await notifee.getNotificationSettings();
    const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return {
      sessionsAllowed: allowed && !(await notifee.isChannelBlocked('sessions')),
      resultsAllowed: allowed && !(await notifee.isChannelBlocked('results')),
      exact: mayBeExact(settings),
    };
  },
  askPermission: () => notifee.requestPermission(),
  openSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  /** Alerts that were set and have not fired. On Android, that does not prove them armed. */
  pendingIds: () => notifee.getTriggerNotificationIds(),
  cancel: async id => {
    await notifee.cancelTriggerNotification(id);
    await untilListed(id, false);
  },
  show: alert => notifee.displayNotification(notificationOf(alert)),

  /** Sets an alert for a time on the phone's clock, in place of any with its id. */
  schedule: async (alert, timestamp) => {
    // Notifee accepts an exact trigger without the permission, and then never arms it.
    const type = mayBeExact(await notifee.getNotificationSettings())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    // It also throws on a past time, and this one may have passed while we asked.
    if (timestamp <= Date.now()) {
      await notifier.cancel(alert.id);
      await notifier.show(alert);
      return;
    }
    const trigger = {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type}};
    await notifee.createTriggerNotification(notificationOf(alert), trigger);
    await untilListed(alert.id, true);
  },

  /** Calls `listener({channel, sessionId})` for each tap, also the one that started the app. */
  listenForTaps: listener => {
    onTap = listener;
    if (waitingTap) listener(waitingTap);
    else notifee.getInitialNotification().then(first => first && tapped(first.notification));
    waitingTap = null;
    return () => {
      onTap = null;
    };
  },
};
