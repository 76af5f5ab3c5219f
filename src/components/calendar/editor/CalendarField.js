import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectShownCalendars,
  selectTargetCalendars,
} from '../../../redux/slices/calendar/calendarLinks';
import { listed } from '../../../utils/text';
import ChoiceField from '../../common/ChoiceField';
import { collectionOptions } from '../../common/collectionOptions';
import Field from '../../common/Field';
import Label from '../../common/Label';
import Notice from '../../common/Notice';
import { calendarName } from './calendarName';

/** The calendar that takes the event. With copies there are several `calendarIds`. */
const CalendarField = ({ calendarIds, isLocked, onChange }) => {
  const { navigate } = useNavigation();
  const calendars = useSelector(selectShownCalendars);
  const targets = useSelector(selectTargetCalendars);

  if (isLocked) {
    return (
      <Field label={calendarIds.length > 1 ? 'Calendars' : 'Calendar'}>
        <Label>{listed(calendarIds.map((id) => calendarName(calendars, id)))}</Label>
      </Field>
    );
  }
  if (targets.length === 0) {
    return (
      <Notice
        message="None of the shown calendars can take a new event."
        action={{ label: 'Choose calendars', onPress: () => navigate('Calendars') }}
      />
    );
  }
  return (
    <ChoiceField
      label="Calendar"
      options={collectionOptions(targets)}
      value={calendarIds[0]}
      onChange={onChange}
    />
  );
};

export default CalendarField;
