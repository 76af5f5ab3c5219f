import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FeedbackContext } from '../../hooks/useFeedback';
import Dialog from '../common/Dialog';
import Toast from '../common/Toast';

/** Shows the app's toasts and dialogs over its children. */
const FeedbackProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo(
    () => ({
      toast: (message, action) => setToast({ message, action }),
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
        {children}
        <Toast toast={toast} onDone={hideToast} />
      </View>
      {question && <Dialog {...question} />}
    </FeedbackContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default FeedbackProvider;
