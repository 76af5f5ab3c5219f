import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useFeedback';
import { selectAccess } from '../../redux/slices/access/accessSlice';
import { finishOnboarding, suggestLinks } from '../../redux/slices/onboarding/onboarding';
import { toggled, without } from '../../utils/collections';
import CalendarChooser from '../calendar/CalendarChooser';
import Button from '../common/Button';
import Label from '../common/Label';

const CalendarsStep = ({ answers, onChange }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const hasAccess = useSelector((state) => selectAccess(state, 'event') === 'granted');
  const { members, shownIds = [] } = answers;
  const needsSuggestion = hasAccess && !answers.shownIds;
  const [isListing, setIsListing] = useState(needsSuggestion);

  useEffect(() => {
    if (!needsSuggestion) return;
    const suggest = async () => onChange(await dispatch(suggestLinks(members)));
    attempt(suggest).then(() => setIsListing(false));
  }, [needsSuggestion, members, onChange, attempt, dispatch]);

  const withCalendars = (calendarIdsOf) =>
    members.map((member) => ({ ...member, calendarIds: calendarIdsOf(member) }));

  const hide = (id) =>
    onChange({
      shownIds: without(shownIds, id),
      members: withCalendars(({ calendarIds }) => without(calendarIds, id)),
    });

  const toggleOwner = (id, owner) =>
    onChange({
      members: withCalendars((member) =>
        member === owner ? toggled(member.calendarIds, id) : member.calendarIds,
      ),
    });

  if (isListing) return <Label tone="quiet">Looking for calendars…</Label>;
  return (
    <>
      {hasAccess ? (
        <CalendarChooser
          shownIds={shownIds}
          members={members}
          onShow={(id) => onChange({ shownIds: [...shownIds, id] })}
          onHide={hide}
          onToggleOwner={toggleOwner}
        />
      ) : (
        <Label tone="quiet">
          Once calendar access is allowed, choose them in Settings → Calendars.
        </Label>
      )}
      <Button
        kind="primary"
        label="Finish"
        onPress={() => dispatch(finishOnboarding({ ...answers, shownIds }))}
      />
    </>
  );
};

export default CalendarsStep;
