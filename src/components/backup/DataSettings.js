import { useDispatch, useSelector } from 'react-redux';
import { cameByInvitation } from '../../domain/records/snapshots';
import { useSubmit } from '../../hooks/useSubmit';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { saveBackup } from '../../redux/slices/backup/backups';
import { selectSnapshot } from '../../redux/slices/snapshot/snapshot';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SnapshotCard from '../records/SnapshotCard';
import { useMakeRoom } from '../../hooks/useMakeRoom';
import { useOwnFamily } from '../sample/useOwnFamily';
import { usePickBackup } from './usePickBackup';

const DataSettings = () => {
  const dispatch = useDispatch();
  const { submit, error } = useSubmit();
  const pickBackup = usePickBackup();
  const makeRoom = useMakeRoom();
  const replaced = useSelector(selectSnapshot);
  const isOwnFamily = useOwnFamily();
  const save = async () => (await isOwnFamily()) && dispatch(saveBackup());
  return (
    <>
      <Card title="Your data">
        <Label tone="quiet">
          A copy is one file with everything that the app keeps on this device
          {isBuiltIn('event') ? ', events and lists included' : '. Events stay in your calendars'}.
          Whoever has the file can read it.
        </Label>
        <Row wrap>
          <Button label="Save a copy" onPress={() => submit(save)} />
          <Button label="Restore a copy" onPress={pickBackup} />
          <Button {...makeRoom} />
        </Row>
        {error && <Notice message={error.message} />}
      </Card>
      {replaced && !cameByInvitation(replaced) && <SnapshotCard />}
    </>
  );
};

export default DataSettings;
