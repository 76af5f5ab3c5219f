import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { describeOld, recordsBefore, suggestedDay } from '../../domain/backup/clearing';
import { useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { readEverything } from '../../redux/records/everything';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { clearBefore } from '../../redux/slices/backup/backups';
import { listed } from '../../utils/text';
import { useSafetyBackup } from '../records/useSafetyBackup';

/** The form that makes room. `old` says in words what is older than the chosen `day`. */
export function useClearing() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const saveBackup = useSafetyBackup('Yes, clear');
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
      const backedUp = await saveBackup();
      if (!backedUp) return;
      await dispatch(clearBefore(day, backedUp));
      toast(`Cleared ${old}.`);
      navigation.goBack();
    });

  const canClear = Boolean(old) && !problem && !isBusy;
  return { day, setDay, problem, old, canClear, clear, error: error ?? readError };
}
