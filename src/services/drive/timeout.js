import { AppError } from '../../domain/errors';

const REQUEST_TIMEOUT_MS = 30_000;

function createCancelledError() {
  return new AppError('cancelled', 'signal was aborted');
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) throw createCancelledError();
}

/**
 * Runs `task({ signal, resetTimeout })` and aborts it after `timeoutMs` without a resetTimeout
 * call. The axios timeout is unusable: Android reports it as a network error.
 */
export function runWithIdleTimeout(task, { signal, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const controller = new AbortController();
  let timer;
  let isSettled = false;
  let handleCancel;

  return new Promise((resolve, reject) => {
    function abortTask(error) {
      reject(error);
      controller.abort();
    }

    function resetTimeout() {
      // axios throttles progress events, so one can arrive after the response.
      if (isSettled) return;
      clearTimeout(timer);
      timer = setTimeout(
        () => abortTask(new AppError('timeout', `no progress for ${timeoutMs} ms`)),
        timeoutMs,
      );
    }

    assertNotCancelled(signal);
    handleCancel = () => abortTask(createCancelledError());
    signal?.addEventListener('abort', handleCancel);
    resetTimeout();
    task({ signal: controller.signal, resetTimeout }).then(resolve, reject);
  }).finally(() => {
    isSettled = true;
    clearTimeout(timer);
    if (handleCancel) signal?.removeEventListener('abort', handleCancel);
  });
}

/** Resolves after `delayMs`, or rejects as soon as `signal` is aborted. */
export function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    assertNotCancelled(signal);
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(createCancelledError());
    });
  });
}
