/**
 * The timers of the app's runtime. `tick()` runs those that are due, as the phone does at each
 * frame. While `paused`, as Android's are from the moment the app leaves the screen, none runs.
 */
export const installTimers = runtime => {
  const waiting = new Map();
  let lastId = 0;

  const add = (task, ms, everyMs) => {
    waiting.set(++lastId, {task, everyMs, dueAt: performance.now() + (ms || 0)});
    return lastId;
  };
  const remove = id => void waiting.delete(id);
  Object.assign(runtime.global, {
    setTimeout: (task, ms, ...args) => add(() => task(...args), ms),
    setInterval: (task, ms, ...args) => add(() => task(...args), ms, ms ?? 0),
    requestAnimationFrame: task => add(() => task(performance.now())),
    clearTimeout: remove,
    clearInterval: remove,
    cancelAnimationFrame: remove,
  });

  const dueBy = time => (timers.paused ? [] : [...waiting].filter(([, {dueAt}]) => dueAt <= time));
  const timers = {
    paused: false,
    anyDue: () => dueBy(performance.now()).length > 0,
    tick: () => {
      const now = performance.now();
      for (const [id, timer] of dueBy(now)) {
        if (!waiting.has(id)) continue;
        if (timer.everyMs === undefined) waiting.delete(id);
        else timer.dueAt = now + timer.everyMs;
        runtime.run(timer.task);
      }
    },
  };
  return timers;
};
