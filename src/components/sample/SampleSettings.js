import { useSelector } from 'react-redux';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import {
  clearSampleFamily,
  keepSampleFamily,
  selectIsSample,
} from '../../redux/slices/sample/sampleFamily';
import { selectSnapshot } from '../../redux/slices/snapshot/snapshot';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Row from '../common/Row';

const confirmation = (snapshot) => ({
  title: 'Clear the sample family?',
  message: `This erases everything that the app keeps on this device: all its events and lists, also those that you added yourself${snapshot ? `, and the copy of ${snapshot.name}` : ''}.`,
  choices: [{ label: 'Clear everything', kind: 'danger' }],
});

const SampleSettings = () => {
  const ask = useAsk();
  const attempt = useAttempt();
  const snapshot = useSelector(selectSnapshot);
  if (!useSelector(selectIsSample)) return null;

  async function clear() {
    if (await ask(confirmation(snapshot))) attempt(clearSampleFamily());
  }

  return (
    <Card title="Sample family">
      <Label tone="quiet">
        This family began as a sample. Clear it to set up your own, or keep it if you have made it
        yours.
      </Label>
      <Row wrap>
        <Button kind="warning" label="Clear the sample family" onPress={clear} />
        <Button label="Keep as our own" onPress={() => attempt(keepSampleFamily())} />
      </Row>
    </Card>
  );
};

export default SampleSettings;
