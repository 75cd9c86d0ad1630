/** Returns a function that runs async tasks one at a time, in the order given. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
