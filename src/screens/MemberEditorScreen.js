import { useSelector } from 'react-redux';
import { describeCalendar } from '../components/calendar/describeCalendar';
import Button from '../components/common/Button';
import CheckRow from '../components/common/CheckRow';
import Field from '../components/common/Field';
import Sheet from '../components/common/Sheet';
import MemberFields from '../components/family/MemberFields';
import { useMemberEditor } from '../components/family/useMemberEditor';
import { selectCalendars, selectShownIds } from '../redux/slices/calendar/calendarLinks';
import { toggled } from '../utils/collections';

const OwnCalendarsField = ({ form: { initial, values, change } }) => {
  const calendars = useSelector(selectCalendars);
  const shownIds = useSelector(selectShownIds);
  const isUnticked = ({ id }) => initial.calendarIds.includes(id) && !shownIds.includes(id);
  if (calendars.length === 0) return null;
  return (
    <Field label="Their own calendars" hint="Every event in a ticked calendar counts as theirs.">
      {calendars.map((calendar) => (
        <CheckRow
          key={calendar.id}
          label={calendar.title}
          detail={
            isUnticked(calendar)
              ? 'Not shown: it is unticked in Calendars'
              : describeCalendar(calendar)
          }
          checked={values.calendarIds.includes(calendar.id)}
          onChange={() => change({ calendarIds: toggled(values.calendarIds, calendar.id) })}
        />
      ))}
    </Field>
  );
};

const MemberEditorScreen = ({ route: { params = {} } }) => {
  const { member, form, childNote, save, remove } = useMemberEditor(params);
  return (
    <Sheet
      title={params.memberId ? 'Edit member' : 'New member'}
      action={{ label: 'Save', onPress: save }}
      error={form.error}
    >
      <MemberFields
        member={form.values}
        nameProblem={form.problems.name}
        childNote={childNote}
        onChange={form.change}
        onSubmit={save}
      />
      <OwnCalendarsField form={form} />
      {member && (
        <Button kind="warning" icon="trash-outline" label="Delete member" onPress={remove} />
      )}
    </Sheet>
  );
};

export default MemberEditorScreen;
