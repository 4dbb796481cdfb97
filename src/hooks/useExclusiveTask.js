import { useRef, useState } from 'react';

/** Returns `[runTask, isRunning]`. `runTask(task)` is ignored while an earlier task is running. */
export function useExclusiveTask() {
  // A ref, because a second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
