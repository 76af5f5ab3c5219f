import Sheet from '../components/common/Sheet';
import FamilyNameField from '../components/family/FamilyNameField';
import MemberList from '../components/family/MemberList';
import SharingSection from '../components/sharing/SharingSection';

const FamilyScreen = () => (
  <Sheet title="Family">
    <FamilyNameField />
    <MemberList />
    <SharingSection />
  </Sheet>
);

export default FamilyScreen;
