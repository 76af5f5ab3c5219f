import Button from '../common/Button';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';

const RefusedFile = ({ title, problem, onPickAnother }) => (
  <Sheet title={title}>
    <Notice message={problem} />
    <Label tone="quiet">Nothing on this device was changed.</Label>
    <Button label="Choose another file" onPress={onPickAnother} />
  </Sheet>
);

export default RefusedFile;
