import RefusedFile from '../components/records/RefusedFile';
import { usePickBackup } from '../components/backup/usePickBackup';
import { useSelector } from 'react-redux';
import { familyOf } from '../domain/records/everything';
import { isBuiltIn } from '../redux/slices/access/accessSlice';
import { selectFamily } from '../redux/slices/family/family';
import { restoreBackup } from '../redux/slices/backup/backups';
import { selectHour12 } from '../redux/slices/settings/settings';
import { selectSharing } from '../redux/slices/sharing/sharingSlice';
import { dayOf } from '../utils/days';
import { formatDay, formatTime } from '../utils/format';
import { listed } from '../utils/text';
import Label from '../components/common/Label';
import Notice from '../components/common/Notice';
import Sheet from '../components/common/Sheet';
import FamilyCard from '../components/records/FamilyCard';
import { useFamilyChange } from '../components/records/useFamilyChange';

/** What the backup has in a built-in store that this device does not use. */
const unshownIn = ({ events, reminders }) => [
  ...(events.length > 0 && !isBuiltIn('event') ? ['events'] : []),
  ...(reminders.length > 0 && !isBuiltIn('reminder') ? ['shopping items'] : []),
];

/** Shows what a backup holds and what restoring it does, before anything changes. */
const RestoreSheet = ({ backup }) => {
  const { records, savedAt } = backup;
  const { confirm, isBusy, error } = useFamilyChange();
  const ownName = useSelector(selectFamily)?.name;
  const { channel } = useSelector(selectSharing);
  const hour12 = useSelector(selectHour12);
  const unshown = listed(unshownIn(records));
  const restore = () => confirm(restoreBackup(backup), 'The copy was restored.');

  return (
    <Sheet
      title="Restore a copy"
      action={{ label: 'Restore', disabled: isBusy, onPress: restore }}
      error={error}
    >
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
      {ownName && (
        <Label>
          It replaces {ownName} and everything else that the app keeps on this device. You can undo
          that afterwards.
        </Label>
      )}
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
