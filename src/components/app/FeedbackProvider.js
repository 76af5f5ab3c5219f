import { startTransition, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TOAST_MS } from '../../config/messages';
import { FeedbackContext, ToastContext } from '../../hooks/useFeedback';
import Dialog from '../common/Dialog';
import { useHubState } from '../hub/useHubState';

/** Holds the current toast for the screen in front to show, and shows dialogs over everything. */
const FeedbackProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const isOutdated = useSelector((state) =>
    toast?.actions.some(({ isValid }) => isValid?.(state) === false),
  );
  if (isOutdated) setToast(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toast.close, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // A question left open on the wall would be answered by whoever comes by next.
  const { isIdle } = useHubState();
  useEffect(() => {
    if (isIdle) question?.onAnswer(false);
  }, [isIdle, question]);

  const feedback = useMemo(
    () => ({
      toast(message, ...actions) {
        const next = {
          message,
          actions: actions.filter(Boolean),
          close: () => setToast((shown) => (shown === next ? null : shown)),
        };
        // A transition, so that the change is painted before the message about it.
        startTransition(() => setToast(next));
      },
      withdrawOffer: () => setToast((shown) => (shown?.actions.length > 0 ? null : shown)),
      ask: (details) =>
        new Promise((resolve) => {
          Keyboard.dismiss();
          const onAnswer = (answer) => {
            setQuestion(null);
            resolve(answer);
          };
          setQuestion({ ...details, onAnswer });
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <View collapsable={false} aria-hidden={question ? true : undefined} style={styles.fill}>
        <ToastContext value={toast}>{children}</ToastContext>
      </View>
      {question && <Dialog {...question} />}
    </FeedbackContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default FeedbackProvider;
