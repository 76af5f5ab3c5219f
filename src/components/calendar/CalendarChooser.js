import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { createCalendar, selectCalendars } from '../../redux/slices/calendar/calendarLinks';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Label from '../common/Label';
import Row from '../common/Row';
import CollectionAdder from './CollectionAdder';
import CollectionRow from './CollectionRow';

const Owners = ({ calendar, members, onToggle }) => {
  const owns = (member) => member.calendarIds.includes(calendar.id);
  return (
    <Field
      label="Whose is it?"
      hint={
        members.some(owns) ? undefined : 'Everyone’s. Each event can still name its own members.'
      }
      style={styles.owners}
    >
      <Row wrap>
        {members.map((member) => (
          <Chip
            key={member.id ?? member.name}
            label={member.name}
            aria-label={`${calendar.title} belongs to ${member.name}`}
            color={member.color}
            selected={owns(member)}
            onPress={() => onToggle(calendar.id, member)}
          />
        ))}
      </Row>
    </Field>
  );
};

/** Which of the device's calendars are shown, and whose each is. */
const CalendarChooser = ({ shownIds, members, onShow, onHide, onToggleOwner, onEdit }) => {
  const dispatch = useDispatch();
  const calendars = useSelector(selectCalendars);
  const hasWritable = calendars.some((calendar) => calendar.isWritable);
  return (
    <>
      <Label tone="quiet">
        {isBuiltIn('event')
          ? 'These calendars are kept by the app, and their events stay on this device.'
          : 'Only ticked calendars are read. A calendar that belongs to a member fills their column, and its clashes are flagged.'}
      </Label>
      {calendars.map((calendar) => (
        <View key={calendar.id}>
          <CollectionRow
            collection={calendar}
            checked={shownIds.includes(calendar.id)}
            onChange={(isShown) => (isShown ? onShow : onHide)(calendar.id)}
            onEdit={onEdit}
          />
          {shownIds.includes(calendar.id) && (
            <Owners calendar={calendar} members={members} onToggle={onToggleOwner} />
          )}
        </View>
      ))}
      {!hasWritable && <Label>No calendar here can take new events. Create one to add them.</Label>}
      <CollectionAdder
        label="New calendar"
        others={calendars}
        onCreate={async (title) => onShow(await dispatch(createCalendar(title)))}
      />
    </>
  );
};

const styles = StyleSheet.create({ owners: { marginLeft: 40, marginTop: SPACE.xs } });

export default CalendarChooser;
