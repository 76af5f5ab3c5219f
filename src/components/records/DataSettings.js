import { useDispatch, useSelector } from 'react-redux';
import { cameByInvitation } from '../../domain/records/undoing';
import { useSubmit } from '../../hooks/useSubmit';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { saveCopy } from '../../redux/slices/records/copies';
import { selectReplacedFamily } from '../../redux/slices/records/undo';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Row from '../common/Row';
import ReplacedFamily from './ReplacedFamily';
import { useMakeRoom } from '../../hooks/useMakeRoom';
import { usePickCopy } from './usePickCopy';

const DataSettings = () => {
  const dispatch = useDispatch();
  const { submit, error } = useSubmit();
  const pickCopy = usePickCopy();
  const makeRoom = useMakeRoom();
  const replaced = useSelector(selectReplacedFamily);
  return (
    <>
      <Card title="Your data">
        <Label tone="quiet">
          A copy is one file with everything that the app keeps on this device
          {isBuiltIn('event') ? ', events and lists included' : '. Events stay in your calendars'}.
          Whoever has the file can read it.
        </Label>
        <Row wrap>
          <Button label="Save a copy" onPress={() => submit(() => dispatch(saveCopy()))} />
          <Button label="Restore a copy" onPress={pickCopy} />
          <Button {...makeRoom} />
        </Row>
        {error && <Notice message={error.message} />}
      </Card>
      {replaced && !cameByInvitation(replaced) && <ReplacedFamily />}
    </>
  );
};

export default DataSettings;
