import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { isStorageFull } from '../../api/storage';
import { useAsk, useToast } from '../../hooks/useFeedback';
import { useStayWhileIdle } from '../../hooks/useIdle';
import { useSubmit } from '../../hooks/useSubmit';
import { selectFamily } from '../../redux/slices/family/family';
import { selectStage } from '../../redux/slices/onboarding/onboarding';
import { deleteSnapshot, selectSnapshot } from '../../redux/slices/snapshot/snapshot';
import { useSafetyBackup } from './useSafetyBackup';

const NO_ROOM = new Error('Storage has no room to keep an Undo for this. Nothing was changed.');

const dropQuestion = ({ name, way }) => ({
  title: `Delete the copy of ${name}?`,
  message: `This device keeps one copy to go back to. If you continue, the copy of ${name} from before the ${way} is gone for good.`,
  choices: [{ label: 'Delete and continue', kind: 'danger' }],
});

/**
 * For a sheet that merges, replaces or restores. `change(options)` makes the thunk, with options as
 * `replaceFamily` takes them. Gives the `sheet`'s props, and the `undoNote` to show in it.
 */
export function useFamilyChange({ label, change, doneMessage }) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const saveBackup = useSafetyBackup('Yes, go on');
  const hasFamily = useSelector((state) => Boolean(selectFamily(state)));
  const { submit, isBusy, error } = useSubmit();
  const [lacksRoom, setLacksRoom] = useState(false);
  useStayWhileIdle(isBusy);

  async function changeAndClose(options) {
    const stage = selectStage(getState());
    await dispatch(change(options));
    // Another stage has its own first screen, which closes every sheet.
    if (selectStage(getState()) !== stage) return;
    toast(doneMessage);
    navigation.goBack();
  }

  async function changeWithUndo() {
    try {
      return await changeAndClose();
    } catch (failure) {
      if (!isStorageFull(failure)) throw failure;
      if (!selectSnapshot(getState())) return setLacksRoom(true);
      // The earlier snapshot was to go anyway, and its room may be enough.
      await dispatch(deleteSnapshot());
      return changeWithUndo();
    }
  }

  async function confirm() {
    // A family that was merged lives on, so only its Undo is lost.
    const snapshot = selectSnapshot(getState());
    if (snapshot && snapshot.way !== 'merge' && !(await ask(dropQuestion(snapshot)))) return;
    await changeWithUndo();
  }

  async function goOnWithoutUndo() {
    if (!hasFamily || (await saveBackup())) await changeAndClose({ withoutUndo: true });
  }

  const goOn = {
    label: hasFamily ? 'Save a copy and go on' : 'Go on without Undo',
    onPress: () => submit(goOnWithoutUndo),
  };
  return {
    sheet: {
      action: { label, disabled: isBusy, onPress: () => submit(confirm) },
      ...(lacksRoom && !error ? { error: NO_ROOM, errorAction: goOn } : { error }),
    },
    undoNote: lacksRoom ? 'Only a saved copy leads back.' : 'You can undo that afterwards.',
  };
}
