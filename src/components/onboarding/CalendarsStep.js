import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useFeedback';
import { selectAccess } from '../../redux/slices/access/accessSlice';
import { finishOnboarding, suggestLinks } from '../../redux/slices/onboarding/onboarding';
import { toggled, without } from '../../utils/collections';
import { tidy } from '../../utils/text';
import CalendarChooser from '../calendar/CalendarChooser';
import Button from '../common/Button';
import Label from '../common/Label';

const CalendarsStep = ({ answers }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const hasAccess = useSelector((state) => selectAccess(state, 'event') === 'granted');
  const [{ shownIds, ownIds }, setLinks] = useState({ shownIds: [], ownIds: [] });
  const [isListing, setIsListing] = useState(hasAccess);

  useEffect(() => {
    if (!hasAccess) return;
    attempt(async () => setLinks(await dispatch(suggestLinks()))).then(() => setIsListing(false));
  }, [hasAccess, attempt, dispatch]);

  const member = {
    ...answers.member,
    id: 'first',
    name: tidy(answers.member.name),
    calendarIds: ownIds,
  };

  if (isListing) return <Label tone="quiet">Looking for calendars…</Label>;
  return (
    <>
      {hasAccess ? (
        <CalendarChooser
          shownIds={shownIds}
          members={[member]}
          onShow={(id) => setLinks({ shownIds: [...shownIds, id], ownIds })}
          onHide={(id) =>
            setLinks({ shownIds: without(shownIds, id), ownIds: without(ownIds, id) })
          }
          onToggleOwner={(id) => setLinks({ shownIds, ownIds: toggled(ownIds, id) })}
        />
      ) : (
        <Label tone="quiet">
          Once calendar access is allowed, choose them in Settings → Calendars.
        </Label>
      )}
      <Button
        kind="primary"
        label="Finish"
        onPress={() => dispatch(finishOnboarding({ ...answers, shownIds, ownIds }))}
      />
    </>
  );
};

export default CalendarsStep;
