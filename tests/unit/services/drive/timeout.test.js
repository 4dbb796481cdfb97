import { runWithIdleTimeout } from '../../../../src/services/drive/timeout';

jest.useFakeTimers();

function startStalledTask() {
  const task = jest.fn(() => new Promise(() => {}));
  const handleError = jest.fn();
  runWithIdleTimeout(task).catch(handleError);
  return { handleError, ...task.mock.calls[0][0] };
}

describe('runWithIdleTimeout', () => {
  it('rejects after 30 s without progress', async () => {
    const { handleError } = startStalledTask();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('aborts the task at the timeout', async () => {
    const { signal } = startStalledTask();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(signal.aborted).toBe(true);
  });

  it('counts from the last progress', async () => {
    const { handleError, resetTimeout } = startStalledTask();
    await jest.advanceTimersByTimeAsync(29_999);
    resetTimeout();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(handleError).not.toHaveBeenCalled();
  });
});
