import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { assistant } from '../api/assistant';
import DataSettings from '../components/backup/DataSettings';
import Card from '../components/common/Card';
import ChoiceField from '../components/common/ChoiceField';
import Icon from '../components/common/Icon';
import ListRow from '../components/common/ListRow';
import Page from '../components/common/Page';
import SwitchRow from '../components/common/SwitchRow';
import HubSettings from '../components/hub/HubSettings';
import MealCalendarField from '../components/meals/MealCalendarField';
import MealCalendarNotice from '../components/meals/MealCalendarNotice';
import SampleSettings from '../components/sample/SampleSettings';
import { selectShownCalendars } from '../redux/slices/calendar/calendarLinks';
import { selectFamily, selectMembers } from '../redux/slices/family/family';
import { selectSettings, settingsChanged } from '../redux/slices/settings/settings';
import { selectLinkedLists } from '../redux/slices/shopping/shoppingSlice';
import { counted, listed } from '../utils/text';

const FamilySettings = () => {
  const { navigate } = useNavigation();
  const family = useSelector(selectFamily);
  const members = useSelector(selectMembers);
  const calendars = useSelector(selectShownCalendars);
  return (
    <Card>
      <ListRow
        label="Family"
        detail={`${family?.name} · ${counted(members.length, 'member')}`}
        leading={<Icon name="people-outline" size={24} tone="accent" />}
        onPress={() => navigate('Family')}
      />
      <ListRow
        label="Calendars"
        detail={listed(calendars.map((calendar) => calendar.title)) || 'None shown'}
        leading={<Icon name="calendar-outline" size={24} tone="accent" />}
        onPress={() => navigate('Calendars')}
      />
    </Card>
  );
};

const KitchenSettings = () => {
  const { navigate } = useNavigation();
  const lists = useSelector(selectLinkedLists);
  return (
    <Card title="Shopping and meals">
      <ListRow
        label="Shopping lists"
        detail={listed(lists.map((list) => list.title)) || 'None linked'}
        leading={<Icon name="cart-outline" size={24} tone="accent" />}
        onPress={() => navigate('ShoppingLists')}
      />
      <MealCalendarField />
      <MealCalendarNotice />
    </Card>
  );
};

const CHOICES = {
  theme: {
    label: 'Appearance',
    options: [
      { value: 'system', label: 'System' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
  },
  weekStartsOn: {
    label: 'Week starts on',
    options: [
      { value: 1, label: 'Monday' },
      { value: 0, label: 'Sunday' },
    ],
  },
  hour12: {
    label: 'Clock',
    options: [
      { value: null, label: 'Automatic' },
      { value: true, label: '12-hour' },
      { value: false, label: '24-hour' },
    ],
  },
};

const DisplaySettings = () => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <Card title="Display">
      {Object.entries(CHOICES).map(([name, choice]) => (
        <ChoiceField
          key={name}
          {...choice}
          value={settings[name]}
          onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
        />
      ))}
    </Card>
  );
};

const AssistantSettings = () => {
  const dispatch = useDispatch();
  const { aiEnabled } = useSelector(selectSettings);
  if (!assistant.isSupported()) return null;
  return (
    <Card>
      <SwitchRow
        label="AI helpers"
        detail="Draft an event from a sentence, sort a pasted note and sum up the week. They work offline by built-in rules, in English, and only suggest."
        value={aiEnabled}
        onChange={(value) => dispatch(settingsChanged({ aiEnabled: value }))}
      />
    </Card>
  );
};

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
