// Each function injects a failure into the operations from `firstIndex` (counted from now) and
// returns a function that clears it. Failing all later operations simulates a killed process.

function createFailureCounter(firstIndex, failureCount) {
  let index = -1;
  return function isFailing() {
    index += 1;
    return index >= firstIndex && index < firstIndex + failureCount;
  };
}

export function failWritesFrom({ storage }, firstIndex, failureCount = Infinity) {
  const isFailing = createFailureCounter(firstIndex, failureCount);
  storage.shouldFail = ({ type }) => type === 'write' && isFailing();
  return () => (storage.shouldFail = () => false);
}

export function failPhotoWritesFrom({ photoFiles }, firstIndex, failureCount = Infinity) {
  photoFiles.shouldFailWrite = createFailureCounter(firstIndex, failureCount);
  return () => (photoFiles.shouldFailWrite = () => false);
}

export function failDriveCallsFrom({ driveClient }, firstIndex, failureCount = Infinity) {
  const isFailing = createFailureCounter(firstIndex, failureCount);
  driveClient.getFault = () => isFailing() && 'offline';
  return () => (driveClient.getFault = () => null);
}
