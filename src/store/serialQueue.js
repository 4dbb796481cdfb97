import { ignoreError } from '../domain/errors';

/** Returns `enqueue(task)`, which runs tasks one at a time. A task must not await `enqueue`. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
}
