import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, settingsChanged } from '../../redux/slices/settings/settings';
import Card from '../common/Card';
import ChoiceField from '../common/ChoiceField';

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

export default DisplaySettings;
