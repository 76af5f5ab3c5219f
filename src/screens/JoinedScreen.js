import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import LinkedCalendars from '../components/calendar/LinkedCalendars';
import Button from '../components/common/Button';
import Label from '../components/common/Label';
import AccessStep from '../components/onboarding/AccessStep';
import StartCard from '../components/onboarding/StartCard';
import UndoChangeButton from '../components/records/UndoChangeButton';
import SyncChoice from '../components/sharing/SyncChoice';
import { useAttempt } from '../hooks/useFeedback';
import { isBuiltIn, selectAccess } from '../redux/slices/access/accessSlice';
import { selectFamily } from '../redux/slices/family/family';
import { finishJoining, provideCalendar } from '../redux/slices/sharing/invitations';
import { selectSharing } from '../redux/slices/sharing/sharingSlice';

const stepsFor = (state) => [
  ...[
    { title: 'Your calendars', kind: 'event' },
    { title: 'Your shopping lists', kind: 'reminder' },
  ].filter(({ kind }) => !isBuiltIn(kind) && selectAccess(state, kind) !== 'granted'),
  { title: 'Which calendars should show?', Choice: LinkedCalendars },
  ...(isBuiltIn('event') ? [] : [{ title: 'Keep in step', Choice: SyncChoice }]),
];

/** What an invitation or a backup cannot bring: this device's permissions and calendars. */
const JoinedScreen = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const familyName = useSelector((state) => selectFamily(state)?.name);
  const { isRestored } = useSelector(selectSharing);
  const store = useStore();
  const [steps] = useState(() => stepsFor(store.getState()));
  const [index, setIndex] = useState(0);
  const { title, kind, Choice } = steps[index];
  const isLast = index === steps.length - 1;
  const next = () => (isLast ? dispatch(finishJoining()) : setIndex(index + 1));

  useEffect(() => {
    attempt(provideCalendar());
  }, [attempt]);

  return (
    <StartCard
      title={title}
      progress={`Step ${index + 1} of ${steps.length}`}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
    >
      {index === 0 && (
        <Label bold>
          You have {isRestored ? 'restored' : 'joined'} {familyName}.
        </Label>
      )}
      {kind ? (
        <AccessStep key={kind} kind={kind} onDone={next} />
      ) : (
        <>
          <Choice />
          <Button kind="primary" label={isLast ? 'Finish' : 'Continue'} onPress={next} />
        </>
      )}
      {index === 0 && <UndoChangeButton />}
    </StartCard>
  );
};

export default JoinedScreen;
