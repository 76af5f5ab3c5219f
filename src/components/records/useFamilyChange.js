import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useAsk, useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { selectStage } from '../../redux/slices/onboarding/onboarding';
import { selectSnapshot } from '../../redux/slices/snapshot/snapshot';

const dropQuestion = ({ name, way }) => ({
  title: `Delete the copy of ${name}?`,
  message: `This device keeps one copy to go back to. If you continue, the copy of ${name} from before the ${way} is gone for good.`,
  choices: [{ label: 'Delete and continue', kind: 'danger' }],
});

/** For a sheet that merges, replaces or restores: `confirm(action, message)` does so, and closes. */
export function useFamilyChange() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const { submit, isBusy, error } = useSubmit();

  const confirm = (action, message) =>
    submit(async () => {
      // A family that was merged lives on, so only its Undo is lost.
      const replaced = selectSnapshot(getState());
      if (replaced && replaced.way !== 'merge' && !(await ask(dropQuestion(replaced)))) return;

      const stage = selectStage(getState());
      await dispatch(action);
      // Another stage has its own first screen, which closes every sheet.
      if (selectStage(getState()) !== stage) return;
      toast(message);
      navigation.goBack();
    });

  return { confirm, isBusy, error };
}
