import { createContext, useContext } from 'react';

/** Holds `{ showToast, hideToast, showSaveError, requestConfirmation }`. */
export const FeedbackContext = createContext(null);

export function useFeedback() {
  return useContext(FeedbackContext);
}
