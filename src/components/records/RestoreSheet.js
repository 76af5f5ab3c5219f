import { useSelector } from 'react-redux';
import { familyOf } from '../../domain/records/everything';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { selectFamily } from '../../redux/slices/family/family';
import { restoreCopy } from '../../redux/slices/records/copies';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { selectSharing } from '../../redux/slices/sharing/sharingSlice';
import { dayOf } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';
import { listed } from '../../utils/text';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import FamilyCard from './FamilyCard';
import { useWholeChange } from './useWholeChange';

/** What the copy has in a built-in store that this device does not use. */
const unshownIn = ({ events, reminders }) => [
  ...(events.length > 0 && !isBuiltIn('event') ? ['events'] : []),
  ...(reminders.length > 0 && !isBuiltIn('reminder') ? ['shopping items'] : []),
];

/** Shows what a saved copy holds and what restoring it does, before anything changes. */
const RestoreSheet = ({ copy }) => {
  const { records, savedAt } = copy;
  const { confirm, isBusy, error } = useWholeChange();
  const ownName = useSelector(selectFamily)?.name;
  const { channel } = useSelector(selectSharing);
  const hour12 = useSelector(selectHour12);
  const unshown = listed(unshownIn(records));
  const restore = () => confirm(restoreCopy(copy), 'The copy was restored.');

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

export default RestoreSheet;
