import { useState } from 'react';
import { useSelector } from 'react-redux';
import CheckRow from '../components/common/CheckRow';
import Chip from '../components/common/Chip';
import ChoiceField from '../components/common/ChoiceField';
import Field from '../components/common/Field';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TaskPicture from '../components/routines/TaskPicture';
import { useTaskChange } from '../components/routines/useTaskChange';
import { SECTIONS, STARTER_CHECKLISTS } from '../config/routines';
import { namesOf } from '../domain/family/members';
import { hasTitle, SHARED, suggestIcon } from '../domain/routines/tasks';
import { describeDays } from '../domain/routines/weekdays';
import { useForm } from '../hooks/useForm';
import { selectColumnOwners, selectColumns } from '../redux/slices/routines/routineSelectors';
import { selectShownSection } from '../redux/slices/routines/routinesSlice';
import { addChecklist } from '../redux/slices/routines/routineTasks';
import { toggled } from '../utils/collections';

const CHECKLIST_OPTIONS = STARTER_CHECKLISTS.map((checklist) => ({
  value: checklist.name,
  label: checklist.name,
  icon: SECTIONS.find(({ id }) => id === checklist.section).icon,
}));

function defaultOwnerIds(owners) {
  const children = owners.filter((owner) => owner !== SHARED);
  return (children.length > 0 ? children : owners).map((owner) => owner.id);
}

const StarterChecklistScreen = () => {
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

  const add = () =>
    form.saveWith(() =>
      change(addChecklist({ section, tasks, ownerIds: chosen.map(({ owner }) => owner.id) })),
    );

  function describe(task) {
    const having = chosen.filter((column) => hasTitle(column.tasks, task.title));
    if (having.length > 0) return `Already there for ${namesOf(having.map(({ owner }) => owner))}`;
    return task.weekdays && describeDays(task);
  }

  return (
    <Sheet title="Starter checklist" action={{ label: 'Add', onPress: add }} error={form.error}>
      <ChoiceField
        label="Checklist"
        options={CHECKLIST_OPTIONS}
        value={checklist.name}
        onChange={(name) => setChecklist(STARTER_CHECKLISTS.find((one) => one.name === name))}
      />
      <Field label="Columns" problem={form.problems.owners}>
        <Row wrap role="group" aria-label="Columns">
          {owners.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              color={color}
              selected={ownerIds.includes(id)}
              onPress={() => setOwnerIds(toggled(ownerIds, id))}
            />
          ))}
        </Row>
      </Field>
      <Field label={`Tasks for the ${section}`} problem={form.problems.tasks}>
        {checklist.tasks.map((task) => (
          <CheckRow
            key={task.title}
            label={task.title}
            detail={describe(task)}
            trailing={<TaskPicture icon={suggestIcon(task.title)} color={SHARED.color} />}
            checked={tasks.includes(task)}
            onChange={() => setLeftOut(toggled(leftOut, task.title))}
          />
        ))}
      </Field>
    </Sheet>
  );
};

export default StarterChecklistScreen;
