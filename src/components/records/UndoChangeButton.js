import { useSelector } from 'react-redux';
import { holdsOnlyFamily } from '../../domain/records/snapshots';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { selectSnapshot, restoreSnapshot } from '../../redux/slices/snapshot/snapshot';
import Button from '../common/Button';

function explain(replaced) {
  if (!holdsOnlyFamily(replaced)) {
    const hasBroughtBack = Object.keys(replaced.broughtBack ?? {}).length > 0;
    const again = hasBroughtBack
      ? ' What the restore brought back is deleted again, on every device.'
      : '';
    return `Everything that the app keeps on this device returns to how it was. What was added or changed since is lost, unless you save a copy first.${again}`;
  }
  const syncing = replaced.snapshot ? '' : ' If it synced, choose that calendar again afterwards.';
  return `It returns as it was before the invitation. The family that is here now is removed from this device, with any edits that have not reached another.${syncing}`;
}

const UndoChangeButton = () => {
  const ask = useAsk();
  const attempt = useAttempt();
  const replaced = useSelector(selectSnapshot);
  if (!replaced) return null;

  async function undo() {
    const isSure = await ask({
      title: `Go back to ${replaced.name}?`,
      message: explain(replaced),
      choices: [{ label: 'Go back', kind: 'danger' }],
    });
    if (isSure) attempt(restoreSnapshot());
  }

  return <Button icon="arrow-undo-outline" label={`Undo the ${replaced.way}`} onPress={undo} />;
};

export default UndoChangeButton;
