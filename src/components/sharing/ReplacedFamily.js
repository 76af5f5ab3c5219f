import { useDispatch, useSelector } from 'react-redux';
import { useAsk } from '../../hooks/useFeedback';
import { forgetReplacedFamily, selectReplacedFamily } from '../../redux/slices/sharing/invitations';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Row from '../common/Row';
import UndoReplaceButton from './UndoReplaceButton';

const ReplacedFamily = () => {
  const dispatch = useDispatch();
  const ask = useAsk();
  const replaced = useSelector(selectReplacedFamily);
  if (!replaced) return null;

  async function forget() {
    const isSure = await ask({
      title: `Delete the copy of ${replaced.name}?`,
      message: 'The replace can then no longer be undone.',
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) dispatch(forgetReplacedFamily());
  }

  return (
    <Card title="Replaced family">
      <Label tone="quiet">An invitation replaced {replaced.name}. This device keeps a copy.</Label>
      <Row wrap>
        <UndoReplaceButton />
        <Button kind="warning" label="Delete the copy" onPress={forget} />
      </Row>
    </Card>
  );
};

export default ReplacedFamily;
