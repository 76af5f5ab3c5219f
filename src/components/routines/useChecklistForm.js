import { useState } from 'react';
import { useSelector } from 'react-redux';
import { STARTER_CHECKLISTS } from '../../config/routines';
import { describeChecklistTask } from '../../domain/routines/messages';
import { SHARED } from '../../domain/routines/tasks';
import { useForm } from '../../hooks/useForm';
import { selectColumnOwners, selectColumns } from '../../redux/slices/routines/routineSelectors';
import { selectShownSection } from '../../redux/slices/routines/routinesSlice';
import { addChecklist } from '../../redux/slices/routines/routineTasks';
import { toggled } from '../../utils/collections';
import { useTaskChange } from './useTaskActions';

function defaultOwnerIds(owners) {
  const children = owners.filter((owner) => owner !== SHARED);
  return (children.length > 0 ? children : owners).map((owner) => owner.id);
}

/** The choice of a starter checklist, of its tasks and of the columns that get them. */
export function useChecklistForm() {
  const change = useTaskChange();
  const owners = useSelector(selectColumnOwners);
  const shownSection = useSelector(selectShownSection);
  const [checklist, setChecklist] = useState(() =>
    STARTER_CHECKLISTS.find(({ section }) => section === shownSection),
  );
  const [ownerIds, setOwnerIds] = useState(() => defaultOwnerIds(owners));
  const [leftOut, setLeftOut] = useState([]);
  const { section } = checklist;
  const columns = useSelector((state) => selectColumns(state, section));

  const chosen = columns.filter(({ owner }) => ownerIds.includes(owner.id));
  const tasks = checklist.tasks.filter(({ title }) => !leftOut.includes(title));
  // The choices stay out of the form's values: they are not worth a question on leaving.
  const form = useForm({}, () => ({
    owners: chosen.length === 0 && 'Choose at least one column.',
    tasks: tasks.length === 0 && 'Choose at least one task.',
  }));

  return {
    form,
    owners,
    ownerIds,
    setOwnerIds,
    checklist,
    chooseChecklist(name) {
      if (name !== checklist.name) setLeftOut([]);
      setChecklist(STARTER_CHECKLISTS.find((one) => one.name === name));
    },
    rows: checklist.tasks.map((task) => ({
      title: task.title,
      detail: describeChecklistTask(task, chosen),
      isChosen: tasks.includes(task),
      toggle: () => setLeftOut(toggled(leftOut, task.title)),
    })),
    add: () =>
      form.saveWith(() =>
        change(addChecklist({ section, tasks, ownerIds: chosen.map(({ owner }) => owner.id) })),
      ),
  };
}
