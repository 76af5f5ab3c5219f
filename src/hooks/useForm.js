import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { changedFields } from '../utils/collections';
import { useAsk } from './useFeedback';
import { useStayWhileIdle } from './useIdle';
import { useSubmit } from './useSubmit';

const DISCARD = {
  title: 'Discard your changes?',
  choices: [{ label: 'Discard', kind: 'danger' }],
  cancelLabel: 'Keep editing',
};

/**
 * The state of an editor in a sheet. `findProblems(values)` gives a message per faulty field; they
 * show from the first attempt to save on. Leaving with changes asks first.
 */
export function useForm(initialValues, findProblems) {
  const navigation = useNavigation();
  const ask = useAsk();
  const { submit, waitForUser, isBusy, error } = useSubmit();
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isFinished = useRef(false);
  const changes = changedFields(initial, values);
  const hasChanges = Object.keys(changes).length > 0;

  useStayWhileIdle(hasChanges || isBusy);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFinished.current || (await ask(DISCARD))) navigation.dispatch(data.action);
  });

  /** Takes the fields to set, or a function from the current values to those. */
  const change = useCallback(
    (fields) =>
      setValues((current) => ({
        ...current,
        ...(typeof fields === 'function' ? fields(current) : fields),
      })),
    [],
  );

  /** Runs a task and closes the sheet. The form stays if the task fails, or resolves with false. */
  const finishWith = (task) =>
    submit(async () => {
      if (isFinished.current || (await task()) === false) return;
      isFinished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    });

  /** Whether no field has a problem. If one has, the problems show from now on. */
  function check() {
    const isSound = !Object.values(findProblems(values)).some(Boolean);
    if (!isSound) setWasSubmitted(true);
    return isSound;
  }

  return {
    initial,
    values,
    /** The fields that the user changed. */
    changes,
    problems: wasSubmitted ? findProblems(values) : {},
    isBusy,
    error,
    change,
    finishWith,
    /** For a task's questions. */
    ask: (question) => waitForUser(ask(question)),
    /** Like `finishWith`, if no field has a problem. */
    saveWith: (task) => check() && finishWith(task),
  };
}
