import { useAttempt } from '../../hooks/useFeedback';
import { keepSampleFamily } from '../../redux/slices/sample/sampleFamily';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Row from '../common/Row';

/** For a sheet whose main button would replace the sample family. */
const SampleChoice = ({ undoNote }) => {
  const attempt = useAttempt();
  return (
    <Card title="Replace the sample, or keep it?">
      <Label>
        This replaces the sample family, with its calendars and lists and whatever you added.{' '}
        {undoNote} If you have made it yours, keep it first.
      </Label>
      <Row>
        <Button label="Keep as our own" onPress={() => attempt(keepSampleFamily())} />
      </Row>
    </Card>
  );
};

export default SampleChoice;
