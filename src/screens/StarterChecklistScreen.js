import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import CheckRow from '../components/common/CheckRow';
import Chip from '../components/common/Chip';
import ChoiceField from '../components/common/ChoiceField';
import Field from '../components/common/Field';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TaskPicture from '../components/routines/TaskPicture';
import { SECTIONS, STARTER_CHECKLISTS } from '../config/routines';
import { namesOf } from '../domain/family/members';
import { missingTitles, SHARED, suggestIcon } from '../domain/routines/tasks';
import { useAttempt, useToast } from '../hooks/useFeedback';
import { useForm } from '../hooks/useForm';
import { selectShownSection } from '../redux/slices/routines/routinesSlice';
import {
  addChecklist,
  selectColumns,
  selectColumnOwners,
  tasksDeleted,
} from '../redux/slices/routines/routineTasks';
import { toggled } from '../utils/collections';
import { counted } from '../utils/text';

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
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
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
  const titles = checklist.titles.filter((title) => !leftOut.includes(title));
  // The choices stay out of the form's values: they are not worth a question on leaving.
  const form = useForm({}, () => ({
    owners: chosen.length === 0 && 'Choose at least one column.',
    titles: titles.length === 0 && 'Choose at least one task.',
  }));

  const add = () =>
    form.saveWith(() => {
      const ids = dispatch(
        addChecklist({ section, titles, ownerIds: chosen.map(({ owner }) => owner.id) }),
      );
      const undo = { label: 'Undo', onPress: () => attempt(tasksDeleted(ids)) };
      if (ids.length > 0) toast(`Added ${counted(ids.length, 'task')}`, undo);
      else toast('Those tasks are on the board already');
    });

  function describe(title) {
    const having = chosen.filter(({ tasks }) => missingTitles([title], tasks).length === 0);
    return having.length > 0 && `Already there for ${namesOf(having.map(({ owner }) => owner))}`;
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
      <Field label={`Tasks for the ${section}`} problem={form.problems.titles}>
        {checklist.titles.map((title) => (
          <CheckRow
            key={title}
            label={title}
            detail={describe(title)}
            trailing={<TaskPicture icon={suggestIcon(title)} color={SHARED.color} />}
            checked={titles.includes(title)}
            onChange={() => setLeftOut(toggled(leftOut, title))}
          />
        ))}
      </Field>
    </Sheet>
  );
};

export default StarterChecklistScreen;
