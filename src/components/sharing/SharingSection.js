import { useDispatch } from 'react-redux';
import { usePickInvitation } from './useSharing';
import { useSubmit } from '../../hooks/useSubmit';
import { invite } from '../../redux/slices/sharing/invitations';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SnapshotCard from '../records/SnapshotCard';
import { useOwnFamily } from '../sample/useOwnFamily';
import Participants from './Participants';
import SyncChoice from './SyncChoice';

const SharingSection = () => {
  const dispatch = useDispatch();
  const pickInvitation = usePickInvitation();
  const { submit, error } = useSubmit();
  const isOwnFamily = useOwnFamily();
  const send = async () => (await isOwnFamily()) && dispatch(invite());
  return (
    <>
      <Card title="Sharing">
        <Label tone="quiet">
          An invitation is a file with your members, routines, recipes, meals and favourites.
          Whoever has the file can read it.
        </Label>
        <Row wrap>
          <Button kind="primary" icon="share-outline" label="Invite" onPress={() => submit(send)} />
          <Button icon="document-outline" label="Open an invitation" onPress={pickInvitation} />
        </Row>
        {error && <Notice message={error.message} />}
        <Label size="small" tone="quiet">
          Events and shopping lists are not in it. Share those calendars and lists through the
          system’s calendar and reminders apps.
        </Label>
      </Card>
      <SnapshotCard />
      <Card title="Keep in step">
        <SyncChoice />
      </Card>
      <Participants />
    </>
  );
};

export default SharingSection;
