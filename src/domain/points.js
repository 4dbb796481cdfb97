const REST_POINTS = 1;

export function calculatePoints(routinePoints, version) {
  switch (version) {
    case 'full':
      return routinePoints;
    case 'light':
      return Math.ceil(routinePoints / 2);
    case 'skipped':
      return REST_POINTS;
    default:
      throw new RangeError(`version "${version}" is not full, light or skipped`);
  }
}

export function sumPoints(logs) {
  return logs.reduce((total, log) => total + log.pointsEarned, 0);
}
