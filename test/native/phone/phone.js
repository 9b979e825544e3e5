/*
 * A release bundle, run in Node as a phone would run it: on React Native's real renderer, with
 * worklets in a runtime of their own. docs/phone.md says what that does and does not show.
 */
import {setTimeout as sleep} from 'node:timers/promises';
import {inspect} from 'node:util';
import vm from 'node:vm';
import {readAppFile} from '../../support/native.js';
import {installFabric} from './fabric.js';
import {nativeModules} from './modules.js';
import {createNetwork} from './network.js';
import {createRuntime} from './runtime.js';
import {installTimers} from './timers.js';
import {installWorklets} from './worklets.js';

const TICK_MS = 10;
const STACK_LINES = 6;
const LOG_LEVEL_WARNING = 2;
// These flags have no stand-in, so React Native takes its defaults, and says so.
const EXPECTED_WARNING = /Could not access feature flag/;
const NOT_A_NUMBER = /NaN|Infinity|undefined/;

const scripts = new WeakMap();
const scriptOf = bundle => {
  if (!scripts.has(bundle))
    scripts.set(bundle, new vm.Script(bundle.code, {filename: 'index.bundle'}));
  return scripts.get(bundle);
};

const holdsNaN = value =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(holdsNaN)
    : value !== undefined && NOT_A_NUMBER.test(value);

/** The globals that React Native's C++ sets before it loads a bundle. */
const hostGlobals = ({app, callable, report}) => ({
  RN$Bridgeless: true,
  RN$registerCallableModule: (name, load) => callable.set(name, load),
  HermesInternal: {hasPromise: () => true},
  nativePerformanceNow: () => performance.now(),
  nativeLoggingHook: (message, level) => level >= LOG_LEVEL_WARNING && report(message),
  __nativeComponentRegistry__hasComponent: () => true,
  // The gradient is the one view from before Fabric.
  RN$LegacyInterop_UIManager_getConstants: () => app.copy({BVLinearGradient: {NativeProps: {}}}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => app.copy({NativeProps: {}}),
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => app.copy({}),
});

/**
 * Starts the app on a phone whose backend is at `url` and that has `storage`, a Map. Exceptions,
 * warnings and animated values that are not numbers gather in `faults`. Close it when done.
 */
export const openPhone = ({bundle, url, device, layOut, locale = 'en', storage = new Map()}) => {
  const {platform} = bundle;
  const faults = new Set();
  const report = error => {
    const lines = String(error?.stack ?? error).split('\n', STACK_LINES);
    if (!EXPECTED_WARNING.test(lines[0])) faults.add(bundle.traced(lines.join('\n')));
  };
  const [app, ui] = [createRuntime(report), createRuntime(report)];
  const system = {
    storage,
    triggers: new Map(),
    wakeUps: new Map(),
    shown: [],
    finishedTasks: [],
    keptAwake: false,
  };

  const callable = new Map();
  const emit = (name, event) =>
    app.post(() => callable.get('RCTDeviceEventEmitter')().emit(name, app.copy(event)));

  const animations = [];
  const animated = new Map();
  const timers = installTimers(app);
  const fabric = installFabric({app, layOut, insets: device.insets});
  const network = createNetwork({platform, url, emit});
  const worklets = installWorklets({
    ...{app, ui, report},
    onAnimated: (tag, props) => animations.push([tag, props]),
  });
  Object.assign(app.global, hostGlobals({app, callable, report}), {
    nativeModuleProxy: nativeModules(
      {...device, platform, locale, system, app, report},
      {...network.modules, ...worklets.modules},
    ),
  });

  const ticking = setInterval(timers.tick, TICK_MS);
  const isBusy = () =>
    app.posted + ui.posted + network.waiting > 0 || fabric.layingOut || timers.anyDue();

  const phone = {
    ...{bundle, device, faults, system, app, ui, fabric, network, animated, emit},
    filesAround: view => bundle.filesAround(fabric.fiberOf(view)),

    /** One frame of the UI thread. Nothing moves but by this, so a phone left alone costs little. */
    drawPicture: time => {
      worklets.drawPicture(time);
      for (const [tag, props] of animations.splice(0)) {
        animated.set(tag, {...animated.get(tag), ...props});
        if (holdsNaN(props))
          report(`An animated value is not a number: ${inspect(props, {depth: 4})}`);
      }
    },

    /** Resolves once the app has nothing left to do for now. */
    settle: async () => {
      do await sleep(TICK_MS);
      while (isBusy());
    },

    /** As when the fan goes to the home screen. */
    leave: () => {
      emit('appStateDidChange', {app_state: 'background'});
      timers.paused = platform === 'android';
    },

    close: () => {
      clearInterval(ticking);
      app.stopped = ui.stopped = true;
      network.close();
    },
  };

  const script = scriptOf(bundle);
  app.run(() => {
    script.runInContext(app.global);
    const {name} = JSON.parse(readAppFile('app.json'));
    app.global.RN$AppRegistry.runApplication(
      name,
      app.copy({rootTag: 1, initialProps: {}, fabric: true}),
    );
  });
  return phone;
};
