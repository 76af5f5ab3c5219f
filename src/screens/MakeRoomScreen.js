import Button from '../components/common/Button';
import Field from '../components/common/Field';
import Label from '../components/common/Label';
import MomentInput from '../components/common/MomentInput';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import SnapshotCard from '../components/records/SnapshotCard';
import { useClearing } from '../components/backup/useClearing';

const DAY_LABEL = 'Clear what is older than';

const MakeRoomScreen = () => {
  const { day, setDay, problem, old, canClear, clear, error } = useClearing();
  return (
    <Sheet title="Make room" error={error}>
      <Field label={DAY_LABEL} problem={problem}>
        <Row>
          <MomentInput
            mode="date"
            label={DAY_LABEL}
            value={day}
            onChange={setDay}
            faulty={Boolean(problem)}
          />
        </Row>
      </Field>
      {old !== null && !problem && (
        <Label>
          {old
            ? `This saves a copy of everything, and then removes ${old} from this device.`
            : 'Nothing that can be cleared is that old.'}
        </Label>
      )}
      <Button kind="primary" label="Save a copy and clear" disabled={!canClear} onPress={clear} />
      <Label size="small" tone="quiet">
        The device’s own calendars and other devices are not changed. Deleting checked-off shopping
        items or recipes also makes room.
      </Label>
      <SnapshotCard />
    </Sheet>
  );
};

export default MakeRoomScreen;
