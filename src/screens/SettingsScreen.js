import Page from '../components/common/Page';
import DisplaySettings from '../components/settings/DisplaySettings';
import FamilySettings from '../components/settings/FamilySettings';
import KitchenSettings from '../components/settings/KitchenSettings';
import SampleSettings from '../components/settings/SampleSettings';

const SettingsScreen = () => (
  <Page narrow title="Settings">
    <SampleSettings />
    <FamilySettings />
    <KitchenSettings />
    <DisplaySettings />
  </Page>
);

export default SettingsScreen;
