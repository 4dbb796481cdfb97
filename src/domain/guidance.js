const LOW_ENERGY_MAX = 2;
const HIGH_ENERGY_MIN = 4;
const HIGH_STRESS_MIN = 4;
const POOR_SLEEP_MAX = 2;

export function hasPoorSleep(checkIn) {
  return checkIn.sleep <= POOR_SLEEP_MAX;
}

function getTrueKeys(conditions) {
  return Object.keys(conditions).filter((key) => conditions[key]);
}

/** Returns the suggested version and the codes of the answers that caused it. */
export function getGuidance(checkIn) {
  if (!checkIn) return { version: 'full', reasonCodes: ['noCheckIn'] };

  const lowEnergy = checkIn.energy <= LOW_ENERGY_MAX;
  const highStress = checkIn.stress >= HIGH_STRESS_MIN;
  const poorSleep = hasPoorSleep(checkIn);
  const tired = checkIn.emotions.includes('tired');
  const anxious = checkIn.emotions.includes('anxious');

  if (lowEnergy && (highStress || poorSleep)) {
    return { version: 'skipped', reasonCodes: getTrueKeys({ lowEnergy, highStress, poorSleep }) };
  }
  if (lowEnergy || highStress || tired || anxious) {
    return {
      version: 'light',
      reasonCodes: getTrueKeys({ lowEnergy, highStress, tired, anxious }),
    };
  }
  const energyCode = checkIn.energy >= HIGH_ENERGY_MIN ? 'highEnergy' : 'steadyEnergy';
  return { version: 'full', reasonCodes: [energyCode] };
}
