import { useRef, useState } from 'react';

/**
 * Returns `[runTask, isRunning, waitForTask]`. `runTask(task)` ignores the async function `task`
 * while an earlier one is running.
 */
export function useExclusiveTask() {
  // A ref, because a second tap can arrive before the state update renders.
  const taskPromiseRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (taskPromiseRef.current) return;
    setIsRunning(true);
    try {
      taskPromiseRef.current = task();
      await taskPromiseRef.current;
    } finally {
      taskPromiseRef.current = null;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning, () => taskPromiseRef.current];
}
