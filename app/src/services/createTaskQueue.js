/**
 * Returns `enqueueTask`, which runs async tasks one at a time, in call order. The promise that it
 * returns settles as its task does, and a rejection does not stop later tasks.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    lastTask = lastTask.then(
      () => task(),
      () => task(),
    );
    return lastTask;
  };
}
