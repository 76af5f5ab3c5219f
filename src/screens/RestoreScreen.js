import { useSelector } from 'react-redux';
import { usePickBackup } from '../components/backup/usePickBackup';
import Label from '../components/common/Label';
import Notice from '../components/common/Notice';
import Sheet from '../components/common/Sheet';
import ChangeList from '../components/records/ChangeList';
import FamilyCard from '../components/records/FamilyCard';
import RefusedFile from '../components/records/RefusedFile';
import { useFamilyChange } from '../components/records/useFamilyChange';
import SampleChoice from '../components/sample/SampleChoice';
import { outlastingDeletions } from '../domain/backup/restoring';
import { familyOf } from '../domain/records/everything';
import { isSample } from '../domain/sample/leaving';
import { describeRecords } from '../domain/sharing/overwrites';
import { isBuiltIn } from '../redux/slices/access/accessSlice';
import { restoreBackup } from '../redux/slices/backup/backups';
import { selectHour12 } from '../redux/slices/settings/settings';
import { selectSharedRecords, selectSharing } from '../redux/slices/sharing/sharingSlice';
import { dayOf } from '../utils/days';
import { formatDay, formatTime } from '../utils/format';
import { listed } from '../utils/text';

/** What the backup has in a built-in store that this device does not use. */
const unshownIn = ({ events, reminders }) => [
  ...(events.length > 0 && !isBuiltIn('event') ? ['events'] : []),
  ...(reminders.length > 0 && !isBuiltIn('reminder') ? ['shopping items'] : []),
];

/** Shows what a backup holds and what restoring it does, before anything changes. */
const RestoreSheet = ({ backup }) => {
  const { records, savedAt } = backup;
  const held = useSelector(selectSharedRecords);
  const ownFamily = familyOf(held);
  const { channel } = useSelector(selectSharing);
  const hour12 = useSelector(selectHour12);
  const unshown = listed(unshownIn(records));
  const { bringsBack } = outlastingDeletions(held, records, 0);
  const { sheet, undoNote } = useFamilyChange({
    label: 'Restore',
    change: (options) => restoreBackup(backup, options),
    doneMessage: 'The copy was restored.',
  });

  return (
    <Sheet title="Restore a copy" {...sheet}>
      <FamilyCard records={records}>
        {savedAt && (
          <Label tone="quiet">
            Saved {formatDay(dayOf(savedAt), 'd MMM yyyy')}, {formatTime(savedAt, hour12)}
          </Label>
        )}
      </FamilyCard>
      {unshown !== '' && (
        <Notice
          message={`Its ${unshown} are kept but not shown, since this device uses its own apps for those.`}
        />
      )}
      {isSample(held) && <SampleChoice undoNote={undoNote} />}
      {ownFamily && !isSample(held) && (
        <Label>
          It replaces {ownFamily.name} and everything else that the app keeps on this device.{' '}
          {undoNote}
        </Label>
      )}
      <ChangeList
        label={`Deleted since, and coming back${ownFamily?.shareStatus === 'shared' ? ' on every device' : ''}`}
        lines={describeRecords(bringsBack, records)}
      />
      {channel?.familyId === familyOf(records).id && (
        <Label>This device syncs, so later edits will come back from the others.</Label>
      )}
      <Label size="small" tone="quiet">
        Nothing changes until you restore.
      </Label>
    </Sheet>
  );
};

const RestoreScreen = ({ route }) => {
  const { contents: backup, problem } = route.params;
  const pickBackup = usePickBackup();
  if (backup) return <RestoreSheet backup={backup} />;
  return <RefusedFile title="Restore a copy" problem={problem} onPickAnother={pickBackup} />;
};

export default RestoreScreen;
