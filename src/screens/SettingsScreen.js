import Page from '../components/common/Page';
import SampleSettings from '../components/sample/SampleSettings';
import DataSettings from '../components/records/DataSettings';
import AssistantSettings from '../components/settings/AssistantSettings';
import DisplaySettings from '../components/settings/DisplaySettings';
import FamilySettings from '../components/settings/FamilySettings';
import HubSettings from '../components/settings/HubSettings';
import KitchenSettings from '../components/settings/KitchenSettings';

const SettingsScreen = () => (
  <Page narrow title="Settings">
    <SampleSettings />
    <FamilySettings />
    <KitchenSettings />
    <DisplaySettings />
    <HubSettings />
    <AssistantSettings />
    <DataSettings />
  </Page>
);

export default SettingsScreen;
