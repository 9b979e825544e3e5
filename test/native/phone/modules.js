/*
 * Stand-ins for the native modules. A module that is not listed is absent, as one that was not
 * linked would be, so a new native library needs a line here. A method that is not listed does
 * nothing. `system` is the phone's side of things, which tests read.
 */
import {randomBytes} from 'node:crypto';

const BACKGROUND_FETCH_AVAILABLE = 2;
const SILENT = `
  AccessibilityInfo AccessibilityManager DeviceEventManager ImageLoader KeyboardObserver
  NativeAnimatedModule NativeAnimatedTurboModule RNCWebViewModule RNHapticFeedback RNSModule
  RNSVGRenderableModule RNSVGSvgViewModule SoundManager HeadlessJsTaskSupport`;

const reactNativeModules = ({platform, screen, insets, app, report}) => {
  const window = {...screen, scale: 3, fontScale: 1};
  const linking = {getInitialURL: async () => null};
  return {
    PlatformConstants: {
      constants: {
        reactNativeVersion: {major: 0, minor: 86, patch: 3},
        ...(platform === 'ios' ? {osVersion: '26.0', interfaceIdiom: 'phone'} : {Version: 36}),
      },
    },
    DeviceInfo: {constants: {Dimensions: {window, screen: window}, isEdgeToEdge: true}},
    AppState: {constants: {initialAppState: 'active'}},
    I18nManager: {constants: {isRTL: false}},
    SourceCode: {constants: {scriptURL: 'file:///index.bundle'}},
    StatusBarManager: {constants: {HEIGHT: insets.top}},
    SettingsManager: {constants: {settings: {}}},
    Appearance: {getColorScheme: () => 'light'},
    IntentAndroid: linking,
    LinkingManager: linking,
    ExceptionsManager: {
      reportException: ({message, extraData}) => report(extraData?.rawStack ?? message),
    },
    NativeMicrotasksCxx: {queueMicrotask: app.queueMicrotask},
    NativeDOMCxx: {linkRootNode: () => ({}), getChildNodes: () => [], isConnected: () => true},
  };
};

const notifee = ({triggers, shown}) => {
  const allowed = async () => ({authorizationStatus: 1, android: {alarm: 1}, ios: {}});
  return {
    constants: {ANDROID_API_LEVEL: 36},
    getNotificationSettings: allowed,
    requestPermission: allowed,
    createChannels: async () => {},
    isChannelBlocked: async () => false,
    getInitialNotification: async () => null,
    displayNotification: async notification => void shown.push(notification),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: async ({id}, {timestamp}) => void triggers.set(id, timestamp),
    cancelTriggerNotification: async id => void triggers.delete(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => triggers.delete(id)),
  };
};

const libraryModules = ({screen, insets, locale, system}) => ({
  NotifeeApiModule: notifee(system),
  RNAsyncStorage: {
    legacy_multiGet: async keys => keys.map(key => [key, system.storage.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(pair => system.storage.set(...pair)),
    legacy_multiRemove: async keys => keys.forEach(key => system.storage.delete(key)),
  },
  RNBackgroundFetch: {
    configure: async () => BACKGROUND_FETCH_AVAILABLE,
    scheduleTask: async ({taskId, delay}) => void system.wakeUps.set(taskId, Date.now() + delay),
    stop: async taskId => system.wakeUps.delete(taskId),
    // A finish deletes a one-off task, even one that was set again meanwhile.
    finish: taskId => {
      system.wakeUps.delete(taskId);
      system.finishedTasks.push(taskId);
    },
  },
  RNCSafeAreaContext: {constants: {initialWindowMetrics: {insets, frame: {x: 0, y: 0, ...screen}}}},
  RNGestureHandlerModule: {getModuleId: () => 1, installUIRuntimeBindings: () => true},
  RNGetRandomValues: {getRandomBase64: count => randomBytes(count).toString('base64')},
  RNLocalize: {
    getLocales: () => [{languageCode: locale, languageTag: locale}],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => true,
  },
  ReactNativeKCKeepAwake: {
    activate: () => void (system.keptAwake = true),
    deactivate: () => void (system.keptAwake = false),
  },
});

/** A module as JavaScript sees it: results are copied into the app's runtime, promises included. */
const bridged = ({constants = {}, ...methods}, app) => {
  const resultOf = result => {
    if (!(result instanceof Promise)) return app.copy(result);
    return new app.global.Promise(resolve =>
      result.then(value => app.post(() => resolve(app.copy(value)))),
    );
  };
  const module = {...app.copy(constants), getConstants: () => app.copy(constants)};
  for (const [name, method] of Object.entries(methods)) {
    module[name] = (...args) => resultOf(method(...args));
  }
  const isMethod = name => typeof name === 'string' && !/^(then$|_)/.test(name);
  return new Proxy(module, {
    get: (_, name) => module[name] ?? (isMethod(name) ? () => {} : undefined),
  });
};

/** What the app finds as `nativeModuleProxy`, with `others` beside those above. */
export const nativeModules = (phone, others) => {
  const all = {
    ...Object.fromEntries(SILENT.match(/\w+/g).map(name => [name, {}])),
    ...reactNativeModules(phone),
    ...libraryModules(phone),
    ...others,
  };
  return Object.fromEntries(
    Object.entries(all).map(([name, module]) => [name, bridged(module, phone.app)]),
  );
};
