import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Label from '../components/common/Label';
import Sheet from '../components/common/Sheet';
import InvitationSheet from '../components/sharing/InvitationSheet';
import { usePickInvitation } from '../components/sharing/useSharing';

const InviteAcceptScreen = ({ route }) => {
  const { invitation, problem } = route.params;
  const pickInvitation = usePickInvitation();
  if (invitation) {
    // Another family's file starts the choices afresh.
    return <InvitationSheet key={invitation.data.family[0].id} invitation={invitation} />;
  }
  return (
    <Sheet title="Invitation">
      <Notice message={problem} />
      <Label tone="quiet">Nothing on this device was changed.</Label>
      <Button label="Choose another file" onPress={pickInvitation} />
    </Sheet>
  );
};

export default InviteAcceptScreen;
