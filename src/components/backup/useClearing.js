import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { describeOld, recordsBefore, suggestedDay } from '../../domain/backup/clearing';
import { useAsk, useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { readEverything } from '../../redux/records/everything';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { clearBefore, saveBackup } from '../../redux/slices/backup/backups';
import { listed } from '../../utils/text';

const WAS_IT_SAVED = {
  title: 'Did you save the copy?',
  message: 'The app cannot tell whether the file was saved or sent.',
  choices: [{ label: 'Yes, clear', kind: 'danger' }],
};

/** The form that makes room. `old` says in words what is older than the chosen `day`. */
export function useClearing() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const today = useSelector(selectToday);
  const { submit, isBusy, error } = useSubmit();
  const [everything, setEverything] = useState(null);
  const [readError, setReadError] = useState(null);
  const [chosenDay, setDay] = useState(null);

  useEffect(() => {
    readEverything(getState()).then(setEverything, setReadError);
  }, [getState]);

  const { day, old } = useMemo(() => {
    if (!everything) return { day: today, old: null };
    const day = chosenDay ?? suggestedDay(everything, today);
    return { day, old: listed(describeOld(recordsBefore(day, everything, today))) };
  }, [chosenDay, everything, today]);
  const problem = day > today ? 'Choose today or an earlier date.' : undefined;

  const clear = () =>
    submit(async () => {
      const backedUp = await dispatch(saveBackup());
      if (!(await ask(WAS_IT_SAVED))) return;
      await dispatch(clearBefore(day, backedUp));
      toast(`Cleared ${old}.`);
      navigation.goBack();
    });

  const canClear = Boolean(old) && !problem && !isBusy;
  return { day, setDay, problem, old, canClear, clear, error: error ?? readError };
}
