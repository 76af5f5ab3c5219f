import { useDispatch } from 'react-redux';
import { useAsk } from '../../hooks/useFeedback';
import { saveBackup } from '../../redux/slices/backup/backups';

/**
 * A function that saves a backup before something goes for good. It resolves with what the backup
 * holds if the user then answers with `yesLabel`, or else with false.
 */
export function useSafetyBackup(yesLabel) {
  const dispatch = useDispatch();
  const ask = useAsk();
  return async () => {
    const backedUp = await dispatch(saveBackup());
    const wasSaved = await ask({
      title: 'Did you save the copy?',
      message: 'The app cannot tell whether the file was saved or sent.',
      choices: [{ label: yesLabel, kind: 'danger' }],
    });
    return wasSaved && backedUp;
  };
}
