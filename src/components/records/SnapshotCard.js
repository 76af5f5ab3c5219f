import { useSelector } from 'react-redux';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { deleteSnapshot, selectSnapshot } from '../../redux/slices/snapshot/snapshot';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Row from '../common/Row';
import UndoChangeButton from './UndoChangeButton';

const SnapshotCard = () => {
  const attempt = useAttempt();
  const ask = useAsk();
  const replaced = useSelector(selectSnapshot);
  if (!replaced) return null;

  async function forget() {
    const isSure = await ask({
      title: `Delete the copy of ${replaced.name}?`,
      message: `The ${replaced.way} can then no longer be undone.`,
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) attempt(deleteSnapshot());
  }

  return (
    <Card title="Earlier family">
      <Label tone="quiet">
        This device keeps a copy of {replaced.name} from before the {replaced.way}.
      </Label>
      <Row wrap>
        <UndoChangeButton />
        <Button kind="warning" label="Delete the copy" onPress={forget} />
      </Row>
    </Card>
  );
};

export default SnapshotCard;
