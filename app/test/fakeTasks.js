/*
 * react-native-background-fetch, as its Java and Objective-C source behaves, on a phone that lies
 * still: Android is in Doze, with the limits that its documentation gives, and iOS is idle.
 */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const PERIODIC_TASK = 'react-native-background-fetch';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LARGEST_INT = 2 ** 31 - 1;
const MAINTENANCE_EVERY_MS = 2 * HOUR_MS;
const RATION_MS = 9 * MINUTE_MS;
const ANDROID_12 = 31;

const isPermittedOnIos = taskId =>
  taskId.startsWith('com.transistorsoft') &&
  readFileSync(join(__dirname, '../ios/FormulaOneCompanion/Info.plist'), 'utf8').includes(
    `<string>${taskId}</string>`,
  );

/** When a one-off task that is set now will run. Infinity stands for "not to be counted on". */
const alarmOf = (phone, {delay, forceAlarmManager}) => {
  if (phone.os === 'ios') return {at: phone.charging ? Date.now() + delay : Infinity};
  const at = Date.now() + Math.min(delay, LARGEST_INT);
  if (!forceAlarmManager) return {at: Math.ceil(at / MAINTENANCE_EVERY_MS) * MAINTENANCE_EVERY_MS};
  if (phone.exactAlarms) return {at, exact: true, rationed: phone.apiLevel < ANDROID_12};
  const windowMs = Math.min(0.75 * delay, HOUR_MS);
  return {at: Math.round(at + phone.intoWindow() * windowMs), rationed: true};
};

/** The library's half within one process. `running` has the tasks that the system keeps awake. */
const processOf = (phone, tasks, forTask) => {
  // Android loads the saved tasks only if a task comes before the app has set any.
  const known = new Set();
  const running = new Map();
  let [headlessTask, onEvent, onTimeout] = [];

  const end = taskId => {
    running.get(taskId)?.end();
    running.delete(taskId);
  };
  const forget = taskId => {
    known.delete(taskId);
    tasks.saved.delete(taskId);
  };
  const set = (taskId, config) => {
    const run = running.get(taskId);
    // iOS holds a task that has started the app until the app sets it again.
    if (phone.os === 'ios' && run && !run.begun) {
      Promise.resolve().then(run.begin);
      return;
    }
    if (phone.os === 'android' && run) tasks.cutShort.push(taskId);
    known.add(taskId);
    tasks.saved.set(taskId, config);
    if (taskId !== PERIODIC_TASK) tasks.alarms.set(taskId, alarmOf(phone, config));
  };

  const start = taskId => {
    if (known.size === 0 || phone.os === 'ios') tasks.saved.forEach((_, id) => known.add(id));
    if (!known.has(taskId)) return null;
    const run = {begun: false};
    run.ended = new Promise(resolve => (run.end = resolve));
    run.begin = () => {
      run.begun = true;
      if (phone.os === 'ios' || !native.headless) return onEvent(taskId);
      const {enableHeadless, stopOnTerminate = true} = tasks.saved.get(taskId);
      return enableHeadless && !stopOnTerminate ? headlessTask({taskId}) : end(taskId);
    };
    running.set(taskId, run);
    return run;
  };
  const firstRun = forTask && start(forTask);

  const native = {
    headless: true,
    handOver: async () => {
      if (phone.os === 'android') firstRun?.begin();
      await firstRun?.ended;
    },
    wake: async taskId => {
      const run = start(taskId);
      run?.begin();
      await run?.ended;
    },
    timeOut: taskId =>
      native.headless ? headlessTask({taskId, timeout: true}) : onTimeout(taskId),

    library: {
      registerHeadlessTask: task => (headlessTask = task),
      configure: async (config, ...listeners) => {
        [onEvent, onTimeout] = listeners;
        set(PERIODIC_TASK, config);
      },
      scheduleTask: async config => {
        if (phone.os === 'ios' && !isPermittedOnIos(config.taskId))
          throw new Error('Not permitted');
        set(config.taskId, config);
      },
      stop: async (taskId = PERIODIC_TASK) => {
        if (phone.os === 'android' && !known.has(taskId)) return;
        forget(taskId);
        tasks.alarms.delete(taskId);
      },
      // This deletes a one-off task even if it has been set again, and its alarm then runs nothing.
      finish: taskId => {
        end(taskId);
        if (taskId !== PERIODIC_TASK) forget(taskId);
      },
    },
  };
  return native;
};

/** The system's half, which outlives the app. `cutShort` lists tasks that the app ended too soon. */
export const createTaskScheduler = currentPhone => {
  let lastRanAt = -Infinity;
  const tasks = {
    saved: new Map(),
    alarms: new Map(),
    cutShort: [],
    startProcess: forTask => processOf(currentPhone(), tasks, forTask),

    /** The one-off task that will run first, as `{taskId, at}` by the phone's clock. */
    next: () =>
      [...tasks.alarms]
        .map(([taskId, {at, rationed}]) => ({
          taskId,
          at: rationed ? Math.max(at, lastRanAt + RATION_MS) : at,
        }))
        .sort((a, b) => a.at - b.at)[0],

    /** Moves the clock on to that task, and returns its id for a process to run. */
    fireNext: () => {
      const {taskId, at} = tasks.next();
      tasks.alarms.delete(taskId);
      lastRanAt = Math.max(at, Date.now());
      jest.setSystemTime(lastRanAt);
      return taskId;
    },

    loseAlarms: isLost =>
      tasks.alarms.forEach((alarm, taskId) => isLost(alarm) && tasks.alarms.delete(taskId)),

    /** Android's half sets each one again with its whole delay, counted from the boot. */
    boot: () => {
      tasks.alarms.clear();
      for (const [taskId, config] of tasks.saved) {
        if (!config.startOnBoot) tasks.saved.delete(taskId);
        else if (taskId !== PERIODIC_TASK)
          tasks.alarms.set(taskId, alarmOf(currentPhone(), config));
      }
    },
  };
  return tasks;
};
