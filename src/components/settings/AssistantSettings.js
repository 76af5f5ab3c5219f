import { useDispatch, useSelector } from 'react-redux';
import { assistant } from '../../api/assistant';
import { selectSettings, settingsChanged } from '../../redux/slices/settings/settings';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';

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

export default AssistantSettings;
