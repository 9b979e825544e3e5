/** Returns `run(task)`, which starts each task when the one before it has ended, well or badly. */
export const oneAtATime = () => {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};
