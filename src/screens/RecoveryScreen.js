import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Label from '../components/common/Label';
import FamilyNameForm from '../components/family/FamilyNameForm';
import StartCard from '../components/onboarding/StartCard';
import { usePickBackup } from '../components/backup/usePickBackup';
import { rebuildFamily, selectCanRebuildFamily } from '../redux/slices/onboarding/onboarding';
import { loadRequested } from '../redux/records/storageSlice';

const RecoveryScreen = () => {
  const dispatch = useDispatch();
  const canRebuild = useSelector(selectCanRebuildFamily);
  const pickBackup = usePickBackup();
  return (
    <StartCard title="Your family could not be opened">
      <Label tone="quiet">Nothing was deleted, and your calendars are untouched.</Label>
      <Button label="Read it again" onPress={() => dispatch(loadRequested())} />
      {canRebuild && (
        <>
          <Button label="Restore a copy" onPress={pickBackup} />
          <Label tone="quiet">
            Or enter the family’s name to carry on. Members, routines, recipes and meals are kept;
            waking hours and the meal calendar must be set again.
          </Label>
          <FamilyNameForm
            submitLabel="Carry on"
            onSubmit={(name) => dispatch(rebuildFamily(name))}
          />
        </>
      )}
    </StartCard>
  );
};

export default RecoveryScreen;
