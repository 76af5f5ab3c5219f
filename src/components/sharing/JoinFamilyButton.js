import { usePickInvitation } from './useSharing';
import Button from '../common/Button';

const JoinFamilyButton = () => (
  <Button kind="plain" label="Join a family" onPress={usePickInvitation()} />
);

export default JoinFamilyButton;
