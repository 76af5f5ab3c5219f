import { createContext, useCallback, useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';

export const FeedbackContext = createContext(null);

/** The toast that is up, as `{ message, actions, close }`. */
export const ToastContext = createContext(null);

/**
 * `toast(message, ...actions)` shows a passing message. An action is `{ label, onPress, isValid }`:
 * the message goes as soon as `isValid(state)` is false, so that an Undo is never out of date.
 */
export const useToast = () => useContext(FeedbackContext).toast;

/** Takes down a toast that offers an action, since an Undo would leave a newly opened form stale. */
export function useOfferWithdrawn() {
  const { withdrawOffer } = useContext(FeedbackContext);
  useEffect(withdrawOffer, [withdrawOffer]);
}

/**
 * `ask({ title, message, choices, cancelLabel })` opens a dialog. It resolves with the `value` of
 * the chosen `{ label, value, kind }`, true if it has none, or false if the user cancels.
 */
export const useAsk = () => useContext(FeedbackContext).ask;

/** Like `dispatch`, but a failure is shown as a toast. Resolves with whether it worked. */
export function useAttempt() {
  const dispatch = useDispatch();
  const toast = useToast();
  return useCallback(
    async (action) => {
      try {
        await dispatch(action);
        return true;
      } catch (error) {
        toast(error.message);
        return false;
      }
    },
    [dispatch, toast],
  );
}
