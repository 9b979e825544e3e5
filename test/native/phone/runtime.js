import vm from 'node:vm';

// A new context already lacks what Node adds, such as TextDecoder and structuredClone.
const AS_HERMES = `
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  for (const name of ['console', 'Iterator', 'WebAssembly']) delete globalThis[name];
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
  }
  globalThis.global = globalThis;
`;
const QUEUE_JOB = 'report => job => void Promise.resolve().then(() => job()).catch(report)';
const NOTHING = new vm.Script('');

const cpuMs = () => {
  const {user, system} = process.cpuUsage();
  return (user + system) / 1000;
};

/**
 * One of the phone's two JavaScript runtimes, with globals and a microtask queue of its own. All
 * work enters it through `run` or `post`, so `busyMs` is the processor time that its thread took.
 */
export const createRuntime = report => {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY, {microtaskMode: 'afterEvaluate'});
  const evaluate = code => vm.runInContext(code, global);
  evaluate(AS_HERMES);
  Object.assign(global, {TextEncoder, atob, btoa});

  const runtime = {
    global,
    evaluate,
    busyMs: 0,
    posted: 0,
    stopped: false,
    queueMicrotask: evaluate(QUEUE_JOB)(report),

    /** Plain data, as objects of this runtime. */
    copy: data => (typeof data === 'object' ? global.JSON.parse(JSON.stringify(data)) : data),

    run: task => {
      if (runtime.stopped) return;
      const startedAt = cpuMs();
      try {
        task();
      } catch (error) {
        report(error);
      }
      NOTHING.runInContext(global);
      runtime.busyMs += cpuMs() - startedAt;
    },

    post: task => {
      runtime.posted++;
      setImmediate(() => {
        runtime.posted--;
        runtime.run(task);
      });
    },
  };
  return runtime;
};
