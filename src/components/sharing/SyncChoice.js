import { useDispatch, useSelector } from 'react-redux';
import { canCarry } from '../../domain/sharing/carriers';
import { useAsk } from '../../hooks/useFeedback';
import { isBuiltIn, selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectCalendars } from '../../redux/slices/calendar/calendarLinks';
import {
  selectChannelCalendar,
  selectSharing,
  selectSilence,
  selectSyncProblem,
  startSync,
  stopSync,
  syncRequested,
} from '../../redux/slices/sharing/sharingSlice';
import { describeCalendar } from '../calendar/describeCalendar';
import Button from '../common/Button';
import Label from '../common/Label';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import PermissionCard from '../common/PermissionCard';
import { useOwnFamily } from '../sample/useOwnFamily';

const CONFIRMATION = {
  title: 'Stop syncing?',
  message: 'This device’s sync events are removed from the calendar. The family’s data stays here.',
  choices: [{ label: 'Stop', kind: 'danger' }],
};

const SyncStatus = () => {
  const dispatch = useDispatch();
  const ask = useAsk();
  const { isStopping } = useSelector(selectSharing);
  const calendar = useSelector(selectChannelCalendar);
  const problem = useSelector(selectSyncProblem);
  const silence = useSelector(selectSilence);

  async function stop() {
    if (await ask(CONFIRMATION)) dispatch(stopSync());
  }

  return (
    <>
      {isStopping && <Label tone="quiet">Removing this device’s sync events…</Label>}
      {!isStopping && calendar && (
        <Label tone="quiet">
          Edits travel through “{calendar.title}” every few minutes while the app is open. Whoever
          can see that calendar can read them.
        </Label>
      )}
      {problem && (
        <Notice
          message={problem}
          action={{ label: 'Try again', onPress: () => dispatch(syncRequested()) }}
        />
      )}
      {silence && !isStopping && <Notice message={silence} />}
      {!isStopping && <Button kind="warning" label="Stop syncing" onPress={stop} />}
    </>
  );
};

/** Picks the calendar that carries later edits, or shows how that is going. */
const SyncChoice = () => {
  const dispatch = useDispatch();
  const ask = useAsk();
  const isOwnFamily = useOwnFamily();
  const { channel } = useSelector(selectSharing);
  const problem = useSelector(selectSyncProblem);
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const calendars = useSelector(selectCalendars).filter(canCarry);

  async function choose(calendar) {
    const isSure = await ask({
      title: `Sync through “${calendar.title}”?`,
      message:
        'Whoever can see this calendar can read your family’s members, routines, recipes and meals. They travel in a few events that the calendar app shows and this app hides. iCloud may alert people when those change.',
      choices: [{ label: 'Use this calendar' }],
    });
    if (isSure && (await isOwnFamily())) dispatch(startSync(calendar));
  }

  if (isBuiltIn('event')) {
    return (
      <Label tone="quiet">
        Here the calendars stay on this device, so they cannot carry edits to another. To pass on
        later edits, send a new invitation and merge it there.
      </Label>
    );
  }
  if (channel) return <SyncStatus />;
  if (lacksAccess) return <PermissionCard kind="event" />;
  return (
    <>
      {problem && <Notice message={problem} />}
      <Label tone="quiet">
        Later edits can travel by themselves through a calendar that you already share. Choose the
        same one on every device. Choosing it here does not show its events.
      </Label>
      {calendars.map((calendar) => (
        <ListRow
          key={calendar.id}
          label={`Sync through ${calendar.title}`}
          detail={describeCalendar(calendar)}
          onPress={() => choose(calendar)}
        />
      ))}
      {calendars.length === 0 && (
        <Label>No calendar here can take events. Share one in the calendar app first.</Label>
      )}
    </>
  );
};

export default SyncChoice;
