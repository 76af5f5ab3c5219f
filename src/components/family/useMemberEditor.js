import { useDispatch, useSelector } from 'react-redux';
import { memberNameProblem, newMember } from '../../domain/family/members';
import { useAsk } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { showCalendar } from '../../redux/slices/calendar/calendarLinks';
import {
  deleteMember,
  saveMember,
  selectMembers,
  selectTasksOfMember,
} from '../../redux/slices/family/family';
import { counted } from '../../utils/text';

/** The form of the member with `memberId`, or of a new one, with its commands. */
export function useMemberEditor({ memberId, isChild = false }) {
  const dispatch = useDispatch();
  const ask = useAsk();
  const members = useSelector(selectMembers);
  const taskCount = useSelector((state) =>
    memberId ? selectTasksOfMember(state, memberId).length : 0,
  );
  const member = members.find(({ id }) => id === memberId);
  const others = members.filter((other) => other !== member);
  const form = useForm(member ?? { ...newMember(members), isChild }, ({ name }) => ({
    name: name === member?.name ? undefined : memberNameProblem(name, others),
  }));
  const { initial, values, changes } = form;
  const tasks = counted(taskCount, 'routine task');

  const save = () =>
    form.saveWith(() => {
      dispatch(saveMember(member ? { id: memberId, ...changes } : values));
      const added = values.calendarIds.filter((id) => !initial.calendarIds.includes(id));
      for (const id of added) dispatch(showCalendar(id));
    });

  async function remove() {
    const isSure = await ask({
      title: `Delete ${member.name}?`,
      message: `${taskCount > 0 ? `This also deletes their ${tasks}. ` : ''}Calendar events are not touched.`,
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) form.finishWith(() => dispatch(deleteMember(memberId)));
  }

  const hidesTasks = taskCount > 0 && !values.isChild;
  const childNote = hidesTasks ? `Their ${tasks} will be hidden while this is off` : undefined;
  return { member, form, childNote, save, remove };
}
