import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectCalendars,
  selectTargetCalendars,
} from '../../../redux/slices/calendar/calendarLinks';
import { listed } from '../../../utils/text';
import ChoiceField from '../../common/ChoiceField';
import Field from '../../common/Field';
import Label from '../../common/Label';
import Notice from '../../common/Notice';

/** The calendar that takes the event. `copyIds` are other calendars that hold the same event. */
const CalendarField = ({ calendarId, copyIds, isLocked, onChange }) => {
  const { navigate } = useNavigation();
  const calendars = useSelector(selectCalendars);
  const targets = useSelector(selectTargetCalendars);
  const titleOf = (id) => calendars.find((calendar) => calendar.id === id)?.title;
  const hint =
    copyIds &&
    `This changes the copy in ${titleOf(calendarId)}, not the one in ${listed(copyIds.map(titleOf))}.`;

  if (!calendarId) {
    return (
      <Notice
        message="None of the shown calendars can take a new event."
        action={{ label: 'Choose calendars', onPress: () => navigate('Calendars') }}
      />
    );
  }
  if (isLocked) {
    return (
      <Field label="Calendar" hint={hint}>
        <Label>{titleOf(calendarId)}</Label>
      </Field>
    );
  }
  return (
    <ChoiceField
      label="Calendar"
      hint={hint}
      options={targets.map(({ id, title }) => ({ value: id, label: title }))}
      value={calendarId}
      onChange={onChange}
    />
  );
};

export default CalendarField;
