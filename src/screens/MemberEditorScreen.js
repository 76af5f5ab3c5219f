import { useDispatch, useSelector } from 'react-redux';
import { describeCalendar } from '../components/calendar/describeCalendar';
import Button from '../components/common/Button';
import CheckRow from '../components/common/CheckRow';
import Field from '../components/common/Field';
import Sheet from '../components/common/Sheet';
import MemberFields from '../components/family/MemberFields';
import { memberNameProblem, newMember } from '../domain/family/members';
import { useAsk } from '../hooks/useFeedback';
import { useForm } from '../hooks/useForm';
import {
  selectCalendars,
  selectShownIds,
  showCalendar,
} from '../redux/slices/calendar/calendarLinks';
import {
  deleteMember,
  saveMember,
  selectMembers,
  selectTasksOfMember,
} from '../redux/slices/family/family';
import { toggled } from '../utils/collections';
import { counted } from '../utils/text';

const MemberEditorScreen = ({ route }) => {
  const memberId = route.params?.memberId;
  const dispatch = useDispatch();
  const ask = useAsk();
  const members = useSelector(selectMembers);
  const calendars = useSelector(selectCalendars);
  const shownIds = useSelector(selectShownIds);
  const taskCount = useSelector((state) =>
    memberId ? selectTasksOfMember(state, memberId).length : 0,
  );
  const member = members.find(({ id }) => id === memberId);
  const others = members.filter((other) => other !== member);

  const blank = { ...newMember(members), isChild: route.params?.isChild ?? false };
  const form = useForm(member ?? blank, ({ name }) => ({
    name: name === member?.name ? undefined : memberNameProblem(name, others),
  }));
  const { values } = form;

  const wasTheirs = (id) => form.initial.calendarIds.includes(id);
  const describe = (calendar) =>
    wasTheirs(calendar.id) && !shownIds.includes(calendar.id)
      ? 'Not shown: it is unticked in Calendars'
      : describeCalendar(calendar);

  const save = () =>
    form.saveWith(() => {
      dispatch(saveMember(member ? { id: memberId, ...form.changes } : values));
      for (const id of values.calendarIds) if (!wasTheirs(id)) dispatch(showCalendar(id));
    });

  async function remove() {
    const tasks =
      taskCount > 0 ? `This also deletes their ${counted(taskCount, 'routine task')}. ` : '';
    const isSure = await ask({
      title: `Delete ${member.name}?`,
      message: `${tasks}Calendar events are not touched.`,
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) form.finishWith(() => dispatch(deleteMember(memberId)));
  }

  return (
    <Sheet
      title={memberId ? 'Edit member' : 'New member'}
      action={{ label: 'Save', onPress: save }}
      error={form.error}
    >
      <MemberFields
        member={values}
        nameProblem={form.problems.name}
        onChange={form.change}
        onSubmit={save}
      />
      {calendars.length > 0 && (
        <Field
          label="Their own calendars"
          hint="Every event in a ticked calendar counts as theirs."
        >
          {calendars.map((calendar) => (
            <CheckRow
              key={calendar.id}
              label={calendar.title}
              detail={describe(calendar)}
              checked={values.calendarIds.includes(calendar.id)}
              onChange={() =>
                form.change({ calendarIds: toggled(values.calendarIds, calendar.id) })
              }
            />
          ))}
        </Field>
      )}
      {member && (
        <Button kind="warning" icon="trash-outline" label="Delete member" onPress={remove} />
      )}
    </Sheet>
  );
};

export default MemberEditorScreen;
