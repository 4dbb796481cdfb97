import { hasPoorSleep } from '../domain/guidance';
import { MIN_SCALE_VALUE } from '../domain/limits';
import { getScaleWord, SCALE_LABELS, VERSION_LABELS } from './labels';
import { capitalize, formatList } from './phrases';

const MESSAGES = {
  highEnergy: {
    headline: 'A bright day',
    line: 'You have energy to spare. Enjoy the full version, if you feel like it.',
  },
  steadyEnergy: {
    headline: 'A steady day',
    line: 'Your energy is steady. The full version fits, at your own pace.',
  },
  lowEnergy: {
    headline: 'A lighter day',
    line: 'Your energy is low, so the short version of each routine is plenty.',
  },
  minimumEnergy: {
    headline: 'A very gentle day',
    line: 'You’re drained, so Light is plenty. Rest is there too, and it counts.',
  },
  highStress: {
    headline: 'Less to carry',
    line: 'Stress is high, so keep it short. A few steps are plenty.',
  },
  tired: {
    headline: 'An easy pace',
    line: 'You’re feeling tired, so the short version is plenty.',
  },
  anxious: {
    headline: 'One step at a time',
    line: 'Feeling anxious takes a lot. A few familiar steps are enough.',
  },
  restForStress: {
    headline: 'A day for rest',
    line: 'Low energy and high stress is a lot to carry. Rest counts too.',
  },
  restForSleep: {
    headline: 'A day to recharge',
    line: 'Low energy after poor sleep is hard going. Rest counts too.',
  },
  restForStressAndSleep: {
    headline: 'A day to go softly',
    line: 'Low energy, high stress and poor sleep, all at once. Rest counts too.',
  },
};

const REASON_CLAUSES = {
  highEnergy: 'your energy is good',
  steadyEnergy: 'your energy is steady',
  lowEnergy: 'your energy is low',
  highStress: 'stress is high',
  poorSleep: 'you didn’t sleep well',
  tired: 'you feel tired',
  anxious: 'you feel anxious',
};

const REASON_SCALES = {
  highEnergy: 'energy',
  steadyEnergy: 'energy',
  lowEnergy: 'energy',
  highStress: 'stress',
  poorSleep: 'sleep',
};

function getRestMessage(reasonCodes) {
  if (!reasonCodes.includes('poorSleep')) return MESSAGES.restForStress;
  return reasonCodes.includes('highStress')
    ? MESSAGES.restForStressAndSleep
    : MESSAGES.restForSleep;
}

/** Describes answers that do not change the version but that a cheerful line would contradict. */
function describeDifficulties(checkIn) {
  const emotions = ['sad', 'irritated'].filter((emotion) => checkIn.emotions.includes(emotion));
  const clauses = [
    emotions.length > 0 && `you’re feeling ${formatList(emotions)}`,
    hasPoorSleep(checkIn) && REASON_CLAUSES.poorSleep,
  ];
  return capitalize(clauses.filter(Boolean).join(', and '));
}

/** Returns `{ headline, line }` for a saved check-in and its guidance. */
export function getGuidanceMessage(checkIn, { version, reasonCodes }) {
  if (version === 'skipped') return getRestMessage(reasonCodes);
  if (checkIn.energy === MIN_SCALE_VALUE) return MESSAGES.minimumEnergy;

  const difficulties = describeDifficulties(checkIn);
  if (version === 'full' && difficulties) {
    return {
      headline: 'Go gently',
      line: `${difficulties}. Full is here if it helps, and so is Light.`,
    };
  }
  return MESSAGES[reasonCodes[0]];
}

export function getSuggestionReason({ version, reasonCodes }) {
  if (reasonCodes.includes('noCheckIn')) return 'Full is suggested until you check in.';
  const clauses = formatList(reasonCodes.map((code) => REASON_CLAUSES[code]));
  return `${VERSION_LABELS[version]} is suggested because ${clauses}.`;
}

/** Returns the answers that caused the suggestion, as `{ question, answer }`. */
export function getReasonAnswers(checkIn, { reasonCodes }) {
  return reasonCodes.map((code) => {
    const scale = REASON_SCALES[code];
    return scale
      ? { question: SCALE_LABELS[scale], answer: getScaleWord(scale, checkIn[scale]) }
      : { question: 'Feeling', answer: capitalize(code) };
  });
}
