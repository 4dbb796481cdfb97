import { createContext, useContext } from 'react';

/** The toast and dialog functions of the nearest FeedbackProvider. */
export const FeedbackContext = createContext(null);

export function useFeedback() {
  return useContext(FeedbackContext);
}
