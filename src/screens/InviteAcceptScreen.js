import RefusedFile from '../components/records/RefusedFile';
import InvitationSheet from '../components/sharing/InvitationSheet';
import { usePickInvitation } from '../components/sharing/useSharing';

const InviteAcceptScreen = ({ route }) => {
  const { contents: invitation, problem } = route.params;
  const pickInvitation = usePickInvitation();
  if (!invitation) {
    return <RefusedFile title="Invitation" problem={problem} onPickAnother={pickInvitation} />;
  }
  // Another family's file starts the choices afresh.
  return <InvitationSheet key={invitation.data.family[0].id} invitation={invitation} />;
};

export default InviteAcceptScreen;
