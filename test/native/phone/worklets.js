/* The native halves of react-native-worklets and Reanimated, between the app's runtime and the UI's. */
import {handleOf, packersOf, parcelOf, retained, unpack} from './parcels.js';

const UI_RUNTIME_KIND = 2;
const nothing = () => {};

const prefixed = (prefix, methods) =>
  Object.fromEntries(Object.entries(methods).map(([name, method]) => [prefix + name, method]));

const workletsProxy = (home, {app, ui, report}) => {
  const runOnUi = worklet => unpack(worklet, ui)();
  const runOnUiNow = worklet => unpack(runOnUi(worklet), home);
  const readCell = handle => {
    const {value, isFixed} = parcelOf(handle);
    return isFixed ? value : unpack(value, home);
  };
  const writeCell = (handle, value) => void (parcelOf(handle).value = value);

  return {
    ...prefixed('createSerializable', packersOf(home)),

    // Each unpacker comes as its code, its location and its source map.
    loadUnpackersWithCode: (...parts) =>
      parts.filter((_, index) => index % 3 === 0).forEach(code => ui.evaluate(code)()),

    // A shared value lives on the UI runtime, and any other gets a way to reach it.
    createShareable: (hostId, initial, _atOnce, decorateHost, decorateGuest) => {
      const parcel = retained(runtime => {
        const {__shareableHostUnpacker: host, __shareableGuestUnpacker: guest} = runtime.global;
        return runtime === ui
          ? handleOf(parcel, host(unpack(initial, ui), unpack(decorateHost, ui)))
          : guest(hostId, handleOf(parcel), unpack(decorateGuest, runtime));
      });
      return handleOf(parcel);
    },

    createSynchronizable: (value, isFixed) => {
      const cell = ({global}) => global.__synchronizableUnpacker(handleOf(cell), isFixed);
      return handleOf(Object.assign(cell, {value, isFixed}));
    },
    synchronizableGetDirty: readCell,
    synchronizableGetBlocking: readCell,
    synchronizableSetDirty: writeCell,
    synchronizableSetBlocking: writeCell,
    synchronizableLock: nothing,
    synchronizableUnlock: nothing,

    scheduleOnUI: (worklets, argumentLists) =>
      ui.post(() => {
        const lists = unpack(argumentLists, ui);
        unpack(worklets, ui).forEach((worklet, index) => worklet(...lists[index]));
      }),
    scheduleOnRuntimeWithId: (_id, worklet) => ui.post(() => runOnUi(worklet)),
    runOnUISync: runOnUiNow,
    runOnRuntimeSyncWithId: (_id, worklet) => runOnUiNow(worklet),
    scheduleOnRN: (remote, args) =>
      app.post(() => unpack(remote, app)(...(args ? unpack(args, app) : []))),

    reportFatalErrorOnJS: (message, stack) => report({stack: `${message}\n${stack}`}),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: nothing,
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  };
};

/**
 * Returns the native `modules`, and `drawPicture(time)`, which is one frame of the UI thread.
 * `onAnimated(tag, props)` hears of each change that Reanimated makes to a view.
 */
export const installWorklets = ({app, ui, report, onAnimated}) => {
  let frameCallbacks = [];
  let frameTime = performance.now();
  const jobs = [];

  Object.assign(ui.global, {
    ...prefixed('_createSerializable', packersOf(ui)),
    _createSerializableSynchronizable: handle => handle,
    __workletsModuleProxy: workletsProxy(ui, {app, ui, report}),
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    __DEV__: false,
    _WORKLET: true,
    _toString: String,
    _getAnimationTimestamp: () => frameTime,
    _maybeFlushUIUpdatesQueue: nothing,
    _updateProps: changes => {
      for (const {shadowNodeWrapper, updates} of changes)
        onAnimated(shadowNodeWrapper.tag, updates);
    },
    __nativeRequestAnimationFrame: callback => frameCallbacks.push(callback),
    __drainMicrotasks: () => {
      while (jobs.length > 0) jobs.shift()();
    },
    HermesInternal: {
      enqueueJob: job => jobs.push(job) === 1 && ui.queueMicrotask(ui.global.__drainMicrotasks),
    },
    performance: {now: () => performance.now()},
  });

  const reanimatedProxy = new Proxy(
    {getStaticFeatureFlag: () => false, getSettledUpdates: () => app.copy([])},
    {get: (known, name) => known[name] ?? nothing},
  );
  const installing = globals => ({
    installTurboModule: () => Boolean(Object.assign(app.global, globals)),
  });

  return {
    modules: {
      WorkletsModule: installing({__workletsModuleProxy: workletsProxy(app, {app, ui, report})}),
      ReanimatedModule: installing({__reanimatedModuleProxy: reanimatedProxy}),
    },
    drawPicture: (time = performance.now()) => {
      frameTime = time;
      const due = frameCallbacks;
      frameCallbacks = [];
      for (const callback of due) ui.run(() => callback(time));
    },
  };
};
