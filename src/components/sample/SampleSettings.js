import { useSelector } from 'react-redux';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { clearSampleFamily, selectIsSample } from '../../redux/slices/sample/sampleFamily';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';

const CONFIRMATION = {
  title: 'Clear the sample family?',
  message:
    'This erases everything that the app keeps in this browser, also what you added yourself.',
  choices: [{ label: 'Clear everything', kind: 'danger' }],
};

const SampleSettings = () => {
  const ask = useAsk();
  const attempt = useAttempt();
  if (!useSelector(selectIsSample)) return null;

  async function clear() {
    if (await ask(CONFIRMATION)) attempt(clearSampleFamily());
  }

  return (
    <Card title="Sample family">
      <Label tone="quiet">These people are made up. Clear them to set up your own family.</Label>
      <Button kind="warning" label="Clear the sample family" onPress={clear} />
    </Card>
  );
};

export default SampleSettings;
