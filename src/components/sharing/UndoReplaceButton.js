import { useSelector } from 'react-redux';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { selectReplacedFamily, undoReplace } from '../../redux/slices/sharing/invitations';
import Button from '../common/Button';

const UndoReplaceButton = () => {
  const ask = useAsk();
  const attempt = useAttempt();
  const replaced = useSelector(selectReplacedFamily);
  if (!replaced) return null;

  async function undo() {
    const isSure = await ask({
      title: `Go back to ${replaced.name}?`,
      message:
        'It returns as it was before the invitation. The family that is here now is removed from this device, with any edits that have not reached another.',
      choices: [{ label: 'Go back', kind: 'danger' }],
    });
    if (isSure) attempt(undoReplace());
  }

  return <Button icon="arrow-undo-outline" label="Undo the replace" onPress={undo} />;
};

export default UndoReplaceButton;
