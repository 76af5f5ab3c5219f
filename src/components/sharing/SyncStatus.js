import { useDispatch, useSelector } from 'react-redux';
import { useAsk } from '../../hooks/useFeedback';
import {
  selectChannelCalendar,
  selectSharing,
  selectSilence,
  selectSyncProblem,
  stopSync,
  syncRequested,
} from '../../redux/slices/sharing/sharingSlice';
import Button from '../common/Button';
import Label from '../common/Label';
import Notice from '../common/Notice';

const CONFIRMATION = {
  title: 'Stop syncing?',
  message: 'This device’s sync events are removed from the calendar. The family’s data stays here.',
  choices: [{ label: 'Stop', kind: 'danger' }],
};

const SyncStatus = () => {
  const dispatch = useDispatch();
  const ask = useAsk();
  const { isStopping } = useSelector(selectSharing);
  const calendar = useSelector(selectChannelCalendar);
  const problem = useSelector(selectSyncProblem);
  const silence = useSelector(selectSilence);

  async function stop() {
    if (await ask(CONFIRMATION)) dispatch(stopSync());
  }

  return (
    <>
      {isStopping && <Label tone="quiet">Removing this device’s sync events…</Label>}
      {!isStopping && calendar && (
        <Label tone="quiet">
          Edits travel through “{calendar.title}” every few minutes while the app is open. Whoever
          can see that calendar can read them.
        </Label>
      )}
      {problem && (
        <Notice
          message={problem}
          action={{ label: 'Try again', onPress: () => dispatch(syncRequested()) }}
        />
      )}
      {silence && !isStopping && <Notice message={silence} />}
      {!isStopping && <Button kind="warning" label="Stop syncing" onPress={stop} />}
    </>
  );
};

export default SyncStatus;
