import {createContext, useContext} from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns `showToast(text)` and `confirmAction({icon, title, message,
 * confirmLabel, cancelLabel, isDestructive})`, which resolves with the user's answer.
 */
export const useFeedback = () => useContext(FeedbackContext);
